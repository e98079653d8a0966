import { spawn } from "node:child_process";
import { createRequire } from "node:module";

const CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Runs the Expo CLI on the development app. */
export function spawnExpo(cliArguments, { environment, stdio }) {
  return spawn(process.execPath, [CLI_PATH, ...cliArguments], {
    cwd: import.meta.dirname,
    env: { ...process.env, EXPO_NO_TELEMETRY: "1", ...environment },
    stdio,
  });
}
