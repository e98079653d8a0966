import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import express from "express";
import { chromium } from "playwright-core";
import { spawnExpo } from "../expoCli.js";
import { createScratchDatabase } from "../server/database.js";
import { startLocalApi } from "../server/localApi.js";

export const OUTPUT_DIRECTORY = join(import.meta.dirname, "../output");
const WEB_DIRECTORY = join(OUTPUT_DIRECTORY, "web");

export async function exportWebBuild() {
  const expo = spawnExpo(
    ["export", "--platform", "web", "--no-minify", "--output-dir", WEB_DIRECTORY],
    { environment: { EXPO_OFFLINE: "1" }, stdio: ["ignore", "ignore", "inherit"] },
  );
  const [exitCode] = await once(expo, "exit");
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
}

/** Serves the exported web build and the API on a scratch database, and launches Chromium. */
export async function startPreview() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim();
  const browser = await chromium.launch({ executablePath });
  const database = await createScratchDatabase();
  const api = await startLocalApi({
    databaseUrl: database.url,
    createMiddleware: () => express.static(WEB_DIRECTORY),
  });

  return {
    api,
    /** Opens the app as on a new, small phone. */
    async openPage({ language = "en", height = 640 } = {}) {
      const page = await browser.newPage({
        viewport: { width: 360, height },
        deviceScaleFactor: 2,
        locale: `${language}-IN`,
        timezoneId: "Asia/Kolkata",
      });
      page.on("dialog", (dialog) => dialog.accept());
      await page.goto(api.url);
      return page;
    },
    async close() {
      await browser.close();
      await api.close();
      await database.drop();
    },
  };
}
