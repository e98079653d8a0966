import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { MOBILE_DIRECTORY, ROOT_DIRECTORY, runExpoTool } from "./expoTools.js";

// Compiling to bytecode finds syntax that Hermes lacks, but its Linux compiler is x64 only.
const HAS_HERMES_COMPILER = process.platform !== "linux" || process.arch === "x64";

async function readJson(path) {
  return JSON.parse(await readFile(path, "utf8"));
}

/** Resolves to the paths of the bundle's modules, from the repository root: "/mobile/index.js". */
export async function exportReleaseBundle(platform, outputDirectory) {
  const options = ["--platform", platform, "--output-dir", outputDirectory, "--source-maps"];
  if (!HAS_HERMES_COMPILER) options.push("--no-bytecode");
  await runExpoTool("cli", ["export", ...options], MOBILE_DIRECTORY);

  const { fileMetadata } = await readJson(join(outputDirectory, "metadata.json"));
  const { sources } = await readJson(join(outputDirectory, `${fileMetadata[platform].bundle}.map`));
  return sources;
}

/** Rejects if the app that `npm run dev` serves to a phone does not bundle. */
export async function exportDevBundle(outputDirectory) {
  await runExpoTool(
    "cli",
    ["export", "--platform", "android", "--output-dir", outputDirectory, "--dev", "--no-bytecode"],
    join(ROOT_DIRECTORY, "dev"),
  );
}
