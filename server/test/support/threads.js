import { randomUUID } from "node:crypto";
import { createDairy, createFarmerClient, createStaffClient, readBody } from "./fixtures.js";

export function openThread(client, parties) {
  return readBody(client.post("/threads", parties));
}

export function buildMessage(thread, body = "My fat looks wrong") {
  return { id: randomUUID(), thread_id: thread.id, body };
}

export function sendMessage(client, thread, body) {
  return readBody(client.post("/messages", buildMessage(thread, body)));
}

/** Creates a dairy with an operator, and the farmer's thread with the site, without messages. */
export async function createFarmerThread(server) {
  const dairy = await createDairy(server);
  const operator = await createStaffClient(dairy.admin, "operator", [dairy.site]);
  const farmerClient = await createFarmerClient(dairy.admin, dairy.farmer);
  const thread = await openThread(farmerClient, { site_id: dairy.site.id });
  return { ...dairy, operator, farmerClient, thread };
}
