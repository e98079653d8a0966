import { execFile } from "node:child_process";
import { createRequire } from "node:module";
import { join } from "node:path";
import { promisify } from "node:util";

export const ROOT_DIRECTORY = join(import.meta.dirname, "../..");
export const MOBILE_DIRECTORY = join(ROOT_DIRECTORY, "mobile");

const ENVIRONMENT = {
  ...process.env,
  API_URL: "https://api.example.com",
  CI: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: "1",
};

/** Runs `toolName` ("cli" or "autolinking") in `projectDirectory`, and resolves to its output. */
export async function runExpoTool(toolName, toolArguments, projectDirectory) {
  const toolPath = createRequire(import.meta.url).resolve(`expo/bin/${toolName}`);
  const { stdout } = await promisify(execFile)(process.execPath, [toolPath, ...toolArguments], {
    cwd: projectDirectory,
    env: ENVIRONMENT,
  });
  return stdout;
}
