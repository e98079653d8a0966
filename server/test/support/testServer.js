import { after } from "node:test";
import { createTestServer } from "./createTestServer.js";

/** The server of the importing test file. node:test runs each file in its own process. */
export const server = await createTestServer();

after(() => server.close());
