import { randomInt } from "node:crypto";
import { createClient, generateEmail, readBody, readSentCode, TEST_PASSWORD } from "./fixtures.js";
import { waitUntil } from "./waitUntil.js";

/** Returns an Indian mobile number in E.164 form. */
export function generatePhone() {
  return `+9198${String(randomInt(100_000_000)).padStart(8, "0")}`;
}

/** Returns a code of the right form that differs from `code`. */
export function getWrongCode(code) {
  return code === "000000" ? "000001" : "000000";
}

/** Requests the first code of `phone`, whose SMS is sent after the response. */
export async function requestPhoneCode(server, phone) {
  await readBody(createClient(server).post("/auth/otp/request", { phone }));
  return waitUntil(() => readSentCode(server, phone));
}

export async function issueLoginCode(client, farmer) {
  const { code } = await readBody(client.post(`/farmers/${farmer.id}/login-code`));
  return code;
}

export function buildUser(values) {
  return {
    role: "operator",
    name: "Test Staff",
    email: generateEmail(),
    password: TEST_PASSWORD,
    ...values,
  };
}

/** Creates a staff user who can sign in with TEST_PASSWORD. */
export function createUser(admin, values) {
  return readBody(admin.post("/users", buildUser(values)));
}

export function postLogin(server, email, password = TEST_PASSWORD) {
  return createClient(server).post("/auth/login", { email, password });
}

/** Returns a client with a new session of `user`. */
export async function signIn(server, user) {
  return createClient(server, await readBody(postLogin(server, user.email)));
}

/** Returns the client of an admin who has not created an organisation. */
export async function createNewAdmin(server) {
  const user = { role: "admin", name: "Test Admin", email: generateEmail(), language: "en" };
  return createClient(server, await readBody(createClient(server).post("/test/sessions", user)));
}

/** Sends `count` concurrent requests and returns their statuses in ascending order. */
export async function sendConcurrently(count, sendRequest) {
  const responses = await Promise.all(
    Array.from({ length: count }, (_, index) => sendRequest(index)),
  );
  return responses.map(({ status }) => status).sort();
}
