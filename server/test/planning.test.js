import assert from "node:assert/strict";
import { test } from "node:test";
import { addDaysToDate } from "@doodhbahi/domain/dates";
import {
  buildCollection,
  createCollection,
  createStaffClient,
  readBody,
} from "./support/fixtures.js";
import { pickColumns } from "./support/lists.js";
import { createNetwork } from "./support/network.js";
import { server } from "./support/testServer.js";

// It is still 4 June in UTC.
server.clock.setTime("2026-06-05T05:00:00+05:30");

async function readMorningPlan(client, query) {
  const { shifts } = await readBody(client.get("/planning", query));
  return shifts.find(({ shift }) => shift === "morning");
}

/** Rampur and Cooler have reported this morning. Sonpur sent 10 L and 15 L on earlier mornings. */
async function createMorningIntake() {
  const network = await createNetwork(server);
  const { admin, farmers } = network;
  await createCollection(admin, farmers.a, { litres: "100", fat: "4.0", snf: "8.5" });
  await createCollection(admin, farmers.b, { litres: "50", fat: "7.0", snf: "9.0" });
  await createCollection(admin, farmers.d, { litres: "20", fat: "4.5", snf: "8.5" });
  await createCollection(admin, farmers.c, { litres: "10", date: "2026-05-29" });
  await createCollection(admin, farmers.c, { litres: "15", date: "2026-06-04" });
  return network;
}

/** Records 10 L on each of the `dayCount` days before today, except on `skippedDate`. */
async function readForecastAfter(dayCount, skippedDate) {
  const { admin, farmers } = await createNetwork(server);
  const items = Array.from({ length: dayCount }, (_, index) =>
    buildCollection(farmers.a, { date: addDaysToDate("2026-06-04", -index) }),
  ).filter(({ date }) => date !== skippedDate);
  await admin.post("/collections/batch", { items });
  return (await readBody(admin.get("/planning"))).forecast;
}

// Tests that change data create their own network.
const network = await createMorningIntake();

test("plans for today in the organisation's zone", async () => {
  const { body } = await network.admin.get("/planning");

  assert.equal(body.date, "2026-06-05");
});

test("converts each shift's intake to kilograms of fat and SNF", async () => {
  const { body } = await network.admin.get("/planning");

  assert.deepEqual(pickColumns(body.shifts, "shift", "litres", "fat_kg", "snf_kg"), [
    ["morning", "170.000", "8.652", "15.141"],
    ["evening", "0.000", "0.000", "0.000"],
  ]);
});

test("splits the intake by milk type", async () => {
  const { milk_types } = await readMorningPlan(network.admin);

  assert.deepEqual(milk_types, [
    { milk_type: "cow", litres: "120.000", fat_kg: "5.047", snf_kg: "10.506" },
    { milk_type: "buffalo", litres: "50.000", fat_kg: "3.605", snf_kg: "4.635" },
  ]);
});

test("rolls confirmed and estimated litres up to the plant separately", async () => {
  const { sites } = await readMorningPlan(network.admin);

  assert.deepEqual(pickColumns(sites, "name", "litres", "estimated_litres"), [
    ["Cooler", "170.000", "0.000"],
    ["Plant", "170.000", "12.500"],
    ["Rampur", "150.000", "0.000"],
    ["Sonpur", "0.000", "12.500"],
  ]);
});

test("estimates an unreported site from its last 7 days only", async () => {
  const { admin, farmers } = await createMorningIntake();
  await createCollection(admin, farmers.c, { litres: "200", date: "2026-05-28" });

  const { unreported_sites } = await readMorningPlan(admin);

  assert.deepEqual(pickColumns(unreported_sites, "site_name", "day_count", "estimated_litres"), [
    ["Sonpur", 2, "12.500"],
  ]);
});

test("expects no evening milk from sites that collect only in the morning", async () => {
  const { body } = await network.admin.get("/planning");

  assert.deepEqual(body.shifts[1].unreported_sites, []);
});

test("lists a site with farmers that sent nothing for more than 7 days", async () => {
  const { admin, sonpur, farmers } = await createNetwork(server);
  await createCollection(admin, farmers.c, { date: "2026-05-28" });

  const { unreported_sites } = await readMorningPlan(admin, { site_id: sonpur.id });

  assert.deepEqual(pickColumns(unreported_sites, "site_name", "day_count"), [["Sonpur", 0]]);
});

test("counts a site that sent only a rejection as reported", async () => {
  const { admin, farmers } = await createMorningIntake();
  await createCollection(admin, farmers.c, { reject_reason: "sour" });

  const plan = await readMorningPlan(admin);

  assert.deepEqual([plan.litres, plan.unreported_sites], ["170.000", []]);
});

test("counts a site whose only collection is voided as unreported", async () => {
  const { admin, farmers } = await createMorningIntake();
  const { id } = await createCollection(admin, farmers.c);
  await admin.post(`/collections/${id}/void`, { reason: "Wrong can" });

  const plan = await readMorningPlan(admin);

  assert.deepEqual([plan.litres, plan.estimated_litres], ["170.000", "12.500"]);
});

test("expects no milk from a deactivated site", async () => {
  const { admin, sonpur } = await createMorningIntake();
  await admin.patch(`/sites/${sonpur.id}`, { active: false });

  const plan = await readMorningPlan(admin);

  assert.deepEqual([plan.estimated_litres, plan.unreported_sites], ["0.000", []]);
});

test("shows a processor only their sites and descendants", async () => {
  const processor = await createStaffClient(network.admin, "processor", [network.cooler]);

  const { sites } = await readMorningPlan(processor);

  assert.deepEqual(pickColumns(sites, "name"), [["Cooler"], ["Rampur"]]);
});

test("forecasts from today after 21 days of history", async () => {
  const forecast = await readForecastAfter(21);

  assert.deepEqual(
    [forecast.days[0], forecast.error_pct],
    [{ date: "2026-06-05", litres: "10.000" }, "0.0"],
  );
});

test("has no forecast after 20 days of history", async () => {
  assert.equal(await readForecastAfter(20), null);
});

test("keeps the forecast when the day 21 days ago had no milk", async () => {
  const forecast = await readForecastAfter(22, "2026-05-15");

  assert.equal(forecast.days[0].litres, "10.000");
});
