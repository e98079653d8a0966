import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import { DEV_ENVIRONMENT } from "../../../dev/server/environment.js";

const MAIN_PATH = fileURLToPath(new URL("../../src/main.js", import.meta.url));

/**
 * Starts the production entry point on `databaseUrl` with the development secrets, so tokens from a
 * test server on the same database are valid. Rejects with the log if it exits before listening.
 */
export async function startServerProcess(databaseUrl, environment) {
  const child = spawn(process.execPath, [MAIN_PATH], {
    env: {
      ...DEV_ENVIRONMENT,
      TZ: process.env.TZ,
      DATABASE_URL: databaseUrl,
      PORT: "0",
      ...environment,
    },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const killChild = () => child.kill("SIGKILL");
  process.once("exit", killChild);
  child.once("close", () => process.off("exit", killChild));
  const closure = once(child, "close");
  const logLines = [];

  const port = await new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on("line", (line) => {
      logLines.push(line);
      if (line.includes("Server listening")) resolve(JSON.parse(line).port);
    });
    closure.then(([exitCode]) =>
      reject(new Error(`Server exited with code ${exitCode}: ${logLines.at(-1)}`)),
    );
  });

  return {
    url: `http://127.0.0.1:${port}`,
    logLines,
    getResidentMebibytes: () => Number(execFileSync("ps", ["-o", "rss=", "-p", child.pid])) / 1024,
    /** Returns the exit code. */
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      const [exitCode] = await closure;
      return exitCode;
    },
  };
}
