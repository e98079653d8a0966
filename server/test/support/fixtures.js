// Creates records over HTTP. `server` needs only a `url`, so the app's tests use these too.
import { randomUUID } from "node:crypto";
import supertest from "supertest";

export const TEST_PASSWORD = "test-password-1";

/** Returns `session` (`{ token, user, organisation }`) with methods that call the API as it. */
export function createClient(server, session = {}) {
  const headers = session.token ? { Authorization: `Bearer ${session.token}` } : {};
  const agent = supertest(server.url);
  return {
    ...session,
    server,
    get: (path, query = {}) => agent.get(path).set(headers).query(query),
    post: (path, body) => agent.post(path).set(headers).send(body),
    patch: (path, body) => agent.patch(path).set(headers).send(body),
    delete: (path) => agent.delete(path).set(headers),
  };
}

/** Returns the response body, or throws if the status is not 2xx. */
export async function readBody(request) {
  const response = await request;
  if (!response.ok)
    throw new Error(
      `${request.method} ${request.url} returned ${response.status}: ${response.text}`,
    );
  return response.body;
}

export function generateEmail() {
  return `${randomUUID()}@dairy.example`;
}

export async function readSentCode(server, destination) {
  const messages = await readBody(createClient(server).get("/test/sent-messages/codeDelivery"));
  return messages
    .findLast((message) => message.destination === destination)
    ?.text.match(/\d{6}/)[0];
}

export async function requestEmailCode(server, email) {
  await readBody(createClient(server).post("/auth/otp/request", { email }));
  return readSentCode(server, email);
}

/** Registers an admin with a new organisation and returns their client. */
export async function createAdmin(server, organisation) {
  const email = generateEmail();
  const code = await requestEmailCode(server, email);
  const registration = await readBody(
    createClient(server).post("/auth/register", {
      name: "Test Admin",
      email,
      password: TEST_PASSWORD,
      code,
    }),
  );
  const session = await readBody(
    createClient(server, registration).post("/organisations", {
      name: "Test Dairy",
      currency: "INR",
      default_language: "en",
      time_zone: "Asia/Kolkata",
      ...organisation,
    }),
  );
  return createClient(server, session);
}

/** Adds a user with `role` and `sites` to the admin's organisation and returns their client. */
export async function createStaffClient(admin, role, sites = []) {
  const user = {
    org_id: admin.organisation.id,
    role,
    name: `Test ${role}`,
    email: generateEmail(),
    language: "en",
    site_ids: sites.map(({ id }) => id),
  };
  return createClient(admin.server, await readBody(admin.post("/test/sessions", user)));
}

export async function createFarmerClient(admin, { user_id }) {
  return createClient(admin.server, await readBody(admin.post("/test/sessions", { user_id })));
}

export function createSite(admin, values) {
  return readBody(
    admin.post("/sites", {
      type: "vlcc",
      code: randomUUID().slice(0, 8),
      name: "Rampur",
      ...values,
    }),
  );
}

export function createFarmer(client, site, values) {
  return readBody(
    client.post("/farmers", {
      site_id: site.id,
      code: randomUUID().slice(0, 8),
      name: "Test Farmer",
      milk_type: "cow",
      ...values,
    }),
  );
}

/** Pays 42.00 for fat 4.0–4.5 and 45.00 for fat 4.5–5.0, both at SNF 8.5–9.0. */
export function buildRateChart(values) {
  return {
    name: "Cow rates",
    milk_type: "cow",
    effective_from: "2025-01-01",
    min_fat: "3.0",
    min_snf: "7.5",
    max_water_pct: "5.0",
    cells: [
      { fat_from: "4.0", fat_to: "4.5", snf_from: "8.5", snf_to: "9.0", rate: "42.00" },
      { fat_from: "4.5", fat_to: "5.0", snf_from: "8.5", snf_to: "9.0", rate: "45.00" },
    ],
    ...values,
  };
}

export function createRateChart(admin, values) {
  return readBody(admin.post("/rate-charts", buildRateChart(values)));
}

/** 10 L at fat 4.2 and SNF 8.6, which the default chart prices at 420.00. */
export function buildCollection(farmer, values) {
  return {
    id: randomUUID(),
    site_id: farmer.site_id,
    farmer_id: farmer.id,
    date: "2026-06-05",
    shift: "morning",
    litres: "10",
    fat: "4.2",
    snf: "8.6",
    source: "manual",
    ...values,
  };
}

export function createCollection(client, farmer, values) {
  return readBody(client.post("/collections", buildCollection(farmer, values)));
}

export function createCycle(admin, site, values) {
  return readBody(
    admin.post("/cycles", { site_id: site.id, type: "d10", start: "2026-06-01", ...values }),
  );
}

export async function createFinalisedCycle(admin, site, values) {
  const cycle = await createCycle(admin, site, values);
  const { items } = await readBody(admin.post(`/cycles/${cycle.id}/finalise`));
  return { cycle, receipts: items };
}

/** Creates an organisation with site "RMP", farmer "1" and the default chart. */
export async function createDairy(server) {
  const admin = await createAdmin(server);
  const site = await createSite(admin, { code: "RMP" });
  const farmer = await createFarmer(admin, site, { code: "1" });
  const chart = await createRateChart(admin);
  return { admin, site, farmer, chart };
}
