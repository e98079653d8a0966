import { randomUUID } from "node:crypto";
import { generatePhone } from "../accountFixtures.js";
import { createFarmer, createSite } from "../fixtures.js";
import { BANK_DETAILS, buildForRecord } from "./fixture.js";
import {
  ADMIN,
  ADMIN_AND_OPERATOR,
  ALL_BUT_FARMER,
  ALL_BUT_PROCESSOR,
  ALL_ROLES,
} from "./roles.js";

const buildForSite = buildForRecord(({ site }) => site);
const buildForFarmer = buildForRecord(({ farmer }) => farmer);

function generateCode() {
  return `C${randomUUID().slice(0, 8)}`;
}

function buildSiteBody(parent) {
  return {
    type: "vlcc",
    code: generateCode(),
    name: "Sonpur",
    parent_id: parent.id,
    lat: "22.556",
    lng: "72.951",
    active: true,
  };
}

function buildFarmerBody(site) {
  return {
    site_id: site.id,
    code: generateCode(),
    name: "Test Farmer",
    milk_type: "cow",
    phone: generatePhone(),
    village: "Sonpur",
    language: "hi",
    active: true,
    ...BANK_DETAILS,
  };
}

export const SITE_ROWS = [
  {
    route: "GET /sites",
    roles: ALL_ROLES,
    build: () => ({ query: { limit: 50, type: "vlcc", search: "Ram" } }),
  },
  { route: "POST /sites", roles: ADMIN, build: ({ site }) => ({ body: buildSiteBody(site) }) },
  { route: "GET /sites/:id", roles: ALL_ROLES, build: buildForSite },
  {
    route: "PATCH /sites/:id",
    roles: ADMIN,
    build: async ({ admin, site }) => ({
      id: (await createSite(admin)).id,
      body: buildSiteBody(site),
    }),
  },
  {
    route: "DELETE /sites/:id",
    roles: ADMIN,
    build: buildForRecord(({ admin }) => createSite(admin)),
  },
  { route: "GET /sites/:id/summary", roles: ALL_BUT_FARMER, build: buildForSite },
  { route: "GET /sites/:id/next-farmer-code", roles: ADMIN_AND_OPERATOR, build: buildForSite },
  {
    route: "POST /sites/:id/sync",
    roles: ADMIN_AND_OPERATOR,
    build: ({ site }) => ({ id: site.id, body: { date: "2026-06-05" } }),
  },
  {
    route: "GET /farmers",
    roles: ALL_BUT_PROCESSOR,
    build: ({ site }) => ({ query: { limit: 50, site_id: site.id, search: "Test" } }),
  },
  {
    route: "POST /farmers",
    roles: ADMIN_AND_OPERATOR,
    build: ({ site }) => ({ body: buildFarmerBody(site) }),
  },
  { route: "GET /farmers/:id", roles: ALL_BUT_PROCESSOR, build: buildForFarmer },
  {
    route: "PATCH /farmers/:id",
    roles: ADMIN_AND_OPERATOR,
    build: async ({ admin, site }) => ({
      id: (await createFarmer(admin, site)).id,
      body: buildFarmerBody(site),
    }),
  },
  {
    route: "DELETE /farmers/:id",
    roles: ADMIN_AND_OPERATOR,
    build: buildForRecord(({ admin, site }) => createFarmer(admin, site)),
  },
  { route: "POST /farmers/:id/login-code", roles: ADMIN_AND_OPERATOR, build: buildForFarmer },
  { route: "GET /farmers/:id/summary", roles: ALL_BUT_PROCESSOR, build: buildForFarmer },
  {
    route: "GET /farmers/:id/passbook",
    roles: ALL_BUT_PROCESSOR,
    build: ({ farmer }) => ({ id: farmer.id, query: { limit: 50 } }),
  },
  {
    route: "POST /imports/farmers",
    roles: ADMIN_AND_OPERATOR,
    build: ({ site }) => ({
      query: { site_id: site.id, dry_run: false, milk_type: "cow" },
      file: `code,name\n${generateCode()},Test Farmer\n`,
    }),
  },
];
