import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { createDriver } from "../browser/driver.js";
import { exportWebBuild, startPreview } from "../browser/preview.js";
import { registerAdmin, signInAs } from "../browser/signIn.js";
import { seedCooperative } from "../seed/seed.js";

let preview;
before(async () => {
  await exportWebBuild();
  preview = await startPreview();
});
after(() => preview?.close());

async function startDairyWithSite(email) {
  const driver = createDriver(await preview.openPage(), "en");
  await registerAdmin(driver, preview.api, email);
  await driver.fill("organisation.name", "Test Dairy");
  await driver.press("organisation.create", "sites.addFirst");
  await driver.fill("fields.name", "Rampur");
  await driver.fill("fields.code", "RMP");
  await driver.press("common.save", "setup.farmers");
  return driver;
}

async function saveChartAndCollect(driver, ...keypadValues) {
  await driver.press("common.next");
  await driver.fill("fields.name", "Cow rates");
  await driver.press("common.next", "common.save", "setup.collection");
  await driver.typeOnKeypad(...keypadValues);
  await driver.press("common.save");
  return driver.findControl(/^Saved/).textContent();
}

test("a new admin records a farmer's milk and pays for it", async () => {
  const driver = await startDairyWithSite("first@dairy.example");
  await driver.findControl("farmers.empty").waitFor();
  await driver.press("farmers.register");
  await driver.fill("fields.name", "Test Farmer");
  await driver.press("common.save");
  await driver.findControl(/^1 · Test Farmer$/).waitFor();
  await driver.press("common.back", "rates.create", "rates.byHand", /^Fat 4.0–4.4 · SNF 8.5–8.9$/);
  await driver.fill("rates.ratePerLitre", "42");
  await driver.press("common.done");
  await saveChartAndCollect(driver, "1", "10", "4.2", "8.6");

  await driver.press("more.title", "history.title", /^1 · Test Farmer$/, "common.edit");
  await driver.fill("fields.litres", "11");
  await driver.fill("fields.reason", "Typing error");
  await driver.press("common.save");
  await driver.findControl("history.changes").waitFor();
  await driver.press(
    "common.back",
    "common.back",
    "payments.title",
    "payments.newCycle",
    /–/,
    "payments.notEnded",
    "payments.preview",
    "payments.finalise",
  );
  await driver.press("payoutStates.pending");

  await driver.findControl(/^Receipt RMP-1$/).waitFor();
  assert.equal(
    await driver.findControl("fields.net").locator("..").textContent(),
    "Net payable₹462.00",
  );
});

test("a new admin reaches a first collection without typing a farmer or a rate cell", async () => {
  const driver = await startDairyWithSite("second@dairy.example");
  const rows = Array.from({ length: 100 }, (_, index) => `Farmer ${index + 1},Cow`);
  await driver.findControl("farmers.empty").waitFor();
  await driver.press("imports.fromFile");
  await driver.pickFile(
    "imports.chooseFile",
    "farmers.csv",
    ["Name,Milk type", ...rows].join("\n"),
  );
  await driver.press(/^Import 100 farmers$/);
  await driver.findControl("imports.done_other").waitFor();
  await driver.press("common.back", "rates.create", "formulas.solids", /^1.0 kg$/);
  await driver.fill("formulaFields.fat_price", "425");
  await driver.press("rates.generate");

  assert.equal(
    await saveChartAndCollect(driver, "100", "10", "6.0", "9.0"),
    "Saved · 10 L · ₹255.00",
  );
});

test("the seeded admin sees the cooperative's eight sites", async () => {
  await seedCooperative(preview.api);
  const driver = createDriver(await preview.openPage(), "en");

  await signInAs(driver, preview.api, "admin");

  assert.equal(
    await driver.findControl(/^Active sites: /).getAttribute("aria-label"),
    "Active sites: 8",
  );
});
