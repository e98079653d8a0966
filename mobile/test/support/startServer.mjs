/** All test files share one real server, and each test creates its own organisation on it. */
export default async function startServer() {
  // Jest loads this file with require, which cannot load the server's top-level await.
  const { createTestServer } = await import("../../../server/test/support/createTestServer.js");
  const { startJobs } = await import("../../../server/src/jobs.js");
  const server = await createTestServer();
  const stopJobs = startJobs(server);
  process.env.TEST_API_URL = server.url;
  globalThis.stopTestServer = async () => {
    await stopJobs();
    await server.close();
  };
}
