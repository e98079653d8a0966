import { startServerProcess } from "./serverProcess.js";
import { waitUntil } from "./waitUntil.js";

/** Awaits a server of loopbackServers.js or createTestServer.js and closes it after the test `t`. */
export async function closeAfterTest(t, serverPromise) {
  const server = await serverPromise;
  t.after(() => server.close());
  return server;
}

/** Starts a production server process that is killed after the test `t`. */
export async function startProcessForTest(t, databaseUrl, environment) {
  const serverProcess = await startServerProcess(databaseUrl, environment);
  t.after(() => serverProcess.stop("SIGKILL"));
  return serverProcess;
}

/** Returns the first log entry of `serverProcess` with `message`. */
export function waitForLogEntry(serverProcess, message) {
  return waitUntil(() =>
    serverProcess.logLines.map((line) => JSON.parse(line)).find(({ msg }) => msg === message),
  );
}
