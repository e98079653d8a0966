import {
  buildUser,
  createNewAdmin,
  createUser,
  generatePhone,
  issueLoginCode,
  signIn,
} from "../accountFixtures.js";
import {
  createClient,
  generateEmail,
  readBody,
  requestEmailCode,
  TEST_PASSWORD,
} from "../fixtures.js";
import { buildForRecord } from "./fixture.js";
import { ADMIN, ALL_BUT_FARMER, ALL_ROLES } from "./roles.js";

const ORGANISATION = { name: "Test Dairy", default_language: "en", time_zone: "Asia/Kolkata" };

async function requestStaffCode(admin) {
  const { email } = await createUser(admin);
  return { email, code: await requestEmailCode(admin.server, email) };
}

async function createSecondSession(client) {
  const session = await readBody(client.post("/test/sessions", { user_id: client.user.id }));
  return createClient(client.server, session);
}

function buildUserBody(site) {
  return buildUser({ phone: generatePhone(), site_ids: [site.id], active: true });
}

export const ACCOUNT_ROWS = [
  { route: "GET /health", roles: null },
  { route: "GET /auth/options", roles: null },
  {
    route: "POST /auth/otp/request",
    variant: "email",
    roles: null,
    build: () => ({ body: { email: generateEmail(), language: "hi" } }),
  },
  {
    route: "POST /auth/otp/request",
    variant: "phone",
    roles: null,
    build: () => ({ body: { phone: generatePhone() } }),
  },
  {
    route: "POST /auth/otp/verify",
    variant: "email",
    roles: null,
    build: async ({ admin }) => ({ body: await requestStaffCode(admin) }),
  },
  {
    route: "POST /auth/otp/verify",
    variant: "phone",
    roles: null,
    build: async ({ admin, farmer }) => ({
      body: { phone: farmer.phone, code: await issueLoginCode(admin, farmer) },
    }),
  },
  {
    route: "POST /auth/register",
    roles: null,
    async build({ admin }) {
      const email = generateEmail();
      const code = await requestEmailCode(admin.server, email);
      return { body: { name: "Test Admin", email, password: TEST_PASSWORD, code, language: "en" } };
    },
  },
  {
    route: "POST /auth/login",
    roles: null,
    build: async ({ admin }) => ({
      body: { email: (await createUser(admin)).email, password: TEST_PASSWORD },
    }),
  },
  {
    route: "POST /auth/password/reset",
    roles: null,
    build: async ({ admin }) => ({
      body: { ...(await requestStaffCode(admin)), password: "new-password-2" },
    }),
  },
  {
    route: "POST /auth/password/change",
    roles: ALL_BUT_FARMER,
    build: async ({ admin }, role) => ({
      client: await signIn(admin.server, await createUser(admin, { role })),
      body: { current_password: TEST_PASSWORD, password: "new-password-2" },
    }),
  },
  {
    route: "POST /auth/logout",
    roles: ALL_ROLES,
    build: async ({ clients }, role) => ({ client: await createSecondSession(clients[role]) }),
  },
  { route: "GET /me", roles: ALL_ROLES },
  { route: "PATCH /me", roles: ALL_ROLES, build: () => ({ body: { language: "en" } }) },
  {
    route: "POST /organisations",
    roles: ADMIN,
    build: async ({ admin }) => ({
      client: await createNewAdmin(admin.server),
      body: { ...ORGANISATION, currency: "INR" },
    }),
  },
  {
    route: "PATCH /organisations/:id",
    roles: ADMIN,
    build: buildForRecord(({ admin }) => admin.organisation, {
      body: { ...ORGANISATION, snf_fat_factor: "0.25", snf_constant: "0.44" },
    }),
  },
  {
    route: "GET /organisations/:id/setup",
    roles: ADMIN,
    build: buildForRecord(({ admin }) => admin.organisation),
  },
  {
    route: "GET /users",
    roles: ADMIN,
    build: () => ({ query: { limit: 50, role: "operator", search: "Test" } }),
  },
  { route: "POST /users", roles: ADMIN, build: ({ site }) => ({ body: buildUserBody(site) }) },
  {
    route: "GET /users/:id",
    roles: ADMIN,
    build: buildForRecord(({ clients }) => clients.operator.user),
  },
  {
    route: "PATCH /users/:id",
    roles: ADMIN,
    build: async ({ admin, site }) => ({
      id: (await createUser(admin)).id,
      body: buildUserBody(site),
    }),
  },
  {
    route: "DELETE /users/:id",
    roles: ADMIN,
    build: buildForRecord(({ admin }) => createUser(admin)),
  },
  {
    route: "GET /audit-events",
    roles: ADMIN,
    build: () => ({ query: { limit: 50, record_type: "cycle" } }),
  },
];
