// Saves a screenshot of every screen in dev/output/screenshots/<language>/.
// Options: --language en, --only <pattern of scene names>, --height 640, --skip-export.
import { join } from "node:path";
import { parseArgs } from "node:util";
import { TEST_LOGINS } from "../seed/logins.js";
import { seedCooperative } from "../seed/seed.js";
import { createDriver } from "./driver.js";
import { exportWebBuild, OUTPUT_DIRECTORY, startPreview } from "./preview.js";
import { SCENES } from "./scenes.js";
import { registerAdmin, signInAs } from "./signIn.js";

const SETTLE_DELAY_MS = 500;

const { values: options } = parseArgs({
  options: {
    language: { type: "string", default: "en" },
    only: { type: "string", default: "" },
    height: { type: "string", default: "640" },
    "skip-export": { type: "boolean" },
  },
});

async function captureScene(driver, name, steps) {
  const { page } = driver;
  await page.reload();
  try {
    for (const step of steps)
      await (typeof step === "function" ? step(driver) : driver.press(step));
    await page.getByRole("button").first().waitFor();
    await driver.findControl("common.loading").waitFor({ state: "hidden" });
  } catch (error) {
    console.error(`Scene ${name} failed: ${error.message}`);
    process.exitCode = 1;
  }
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({
    path: join(OUTPUT_DIRECTORY, "screenshots", options.language, `${name}.png`),
  });
}

if (!options["skip-export"]) await exportWebBuild();
const preview = await startPreview();
try {
  await seedCooperative(preview.api);
  await preview.api.pool.query("UPDATE users SET language = $1", [options.language]);

  for (const [role, scenes] of Object.entries(SCENES)) {
    const selectedScenes = Object.entries(scenes).filter(([name]) =>
      new RegExp(options.only).test(name),
    );
    if (selectedScenes.length === 0) continue;
    const page = await preview.openPage({
      language: options.language,
      height: Number(options.height),
    });
    page.setDefaultTimeout(10_000);
    page.on("console", (message) => message.type() === "error" && console.error(message.text()));
    const driver = createDriver(page, options.language);
    driver.registerAdmin = () => registerAdmin(driver, preview.api, "owner@dairy.example");

    if (role in TEST_LOGINS) await signInAs(driver, preview.api, role);
    for (const [name, steps] of selectedScenes) await captureScene(driver, name, steps);
    await page.close();
  }
} finally {
  await preview.close();
}
