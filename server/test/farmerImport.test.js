import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createAdmin,
  createFarmer,
  createSite,
  createStaffClient,
  readBody,
} from "./support/fixtures.js";
import { postFarmerFile } from "./support/importFixtures.js";
import { server } from "./support/testServer.js";
import { buildWorkbook } from "./support/workbooks.js";

const HEADER = "Code,Name,Mobile,Village,Milk Type,Account Holder,Account No,IFSC";
const ROW = "007,किसान क,9876543210,Rampur,Buffalo,Holder A,001234567891,SBIN0001234";

const admin = await createAdmin(server);

/** Imports `file` into a new site, with cow as the default milk type. */
async function importIntoNewSite(file, query) {
  const site = await createSite(admin);
  const { status, body } = await postFarmerFile(admin, site, file, { milk_type: "cow", ...query });
  return { site, status, body };
}

async function listFarmers(site) {
  return (await readBody(admin.get("/farmers", { site_id: site.id }))).items;
}

async function listFieldValues(site, field) {
  return (await listFarmers(site)).map((farmer) => farmer[field]);
}

async function getFirstFarmer(site) {
  const [id] = await listFieldValues(site, "id");
  return readBody(admin.get(`/farmers/${id}`));
}

async function listFirstFarmerLedger(site) {
  const [farmer_id] = await listFieldValues(site, "id");
  const { items } = await readBody(admin.get("/ledger-entries", { farmer_id }));
  return items.map(({ kind, amount }) => `${kind} ${amount}`);
}

function listErrors({ errors }) {
  return errors.map(({ row_number, field, code }) => `${row_number} ${field} ${code}`);
}

for (const [form, file] of Object.entries({
  "English headers": `${HEADER}\n${ROW}\n`,
  "Hindi headers and digits":
    "कोड,किसान का नाम,मोबाइल नंबर,गाँव,दूध का प्रकार,खाताधारक,खाता संख्या,IFSC कोड\n" +
    "007,किसान क,९८७६५४३२१०,Rampur,भैंस,Holder A,००१२३४५६७८९१,sbin0001234",
  "semicolons, a byte-order mark and CRLF": `\uFEFF${HEADER}\r\n${ROW}\r\n`.replaceAll(",", ";"),
  "tabs and padded upper-case headers": `${HEADER.toUpperCase()}\n${ROW}`.replaceAll(",", " \t "),
  "a title, empty rows and empty columns": `Members\n\n,${HEADER},\n,,,\n,${ROW},\n,,,\n`,
  "a tab that protects leading zeros": `${HEADER}\n${ROW.replace(",0012", ",\t0012")}`,
  "the XLSX format": buildWorkbook({ Farmers: [HEADER.split(","), ROW.split(",")] }),
})) {
  test(`imports every field of a file with ${form}`, async () => {
    const { site } = await importIntoNewSite(file);

    const farmer = await getFirstFarmer(site);
    assert.deepEqual(farmer, {
      ...farmer,
      code: "007",
      name: "किसान क",
      phone: "+919876543210",
      village: "Rampur",
      milk_type: "buffalo",
      bank_holder: "Holder A",
      bank_account: "001234567891",
      bank_branch_code: "SBIN0001234",
    });
  });
}

test("keeps the leading zeros that a workbook's number format shows", async () => {
  const rows = [
    ["Name", "Account No"],
    ["Farmer A", { paddedNumber: 1234567891 }],
  ];

  const { site } = await importIntoNewSite(buildWorkbook({ Notes: [["June"]], Farmers: rows }));

  assert.equal((await getFirstFarmer(site)).bank_account, "001234567891");
});

test("assigns codes after the highest one of the site and the file", async () => {
  const site = await createSite(admin);
  await createFarmer(admin, site, { code: "7" });

  await postFarmerFile(admin, site, "Code,Name,Milk\n,Farmer A,cow\n12,Farmer B,cow");

  assert.deepEqual(await listFieldValues(site, "code"), ["7", "12", "13"]);
});

test("asks for the milk type when the file has no such column", async () => {
  const { status, body } = await importIntoNewSite("Name\nFarmer A", { milk_type: undefined });

  assert.deepEqual([status, body.error.code], [422, "milk_type_required"]);
});

test("applies the given milk type only to rows without one", async () => {
  const { site } = await importIntoNewSite("Name,Milk\nFarmer A,\nFarmer B,B", {
    milk_type: "mixed",
  });

  assert.deepEqual(await listFieldValues(site, "milk_type"), ["mixed", "buffalo"]);
});

test("a dry run shows the farmers and saves none", async () => {
  const { site, body } = await importIntoNewSite("Name\nFarmer A", { dry_run: true });

  assert.deepEqual([body.items[0].code, body.items[0].name], ["1", "Farmer A"]);
  assert.deepEqual(await listFarmers(site), []);
});

test("a dry run lists each error under the row number that a spreadsheet shows", async () => {
  const lines = [
    "Members",
    "Code,Name,Milk,Mobile,IFSC,Advance",
    "1,Farmer A,cow",
    "",
    "01,Farmer B,cow",
    "3,,goat",
    "4,Farmer D,cow,1234567",
    "5,Farmer E,cow,,SBI",
    "6,Farmer F,cow,,,10.005",
    "7,Farmer G,cow,,,1,500",
  ];

  const { body } = await importIntoNewSite(lines.join("\n"), { dry_run: true });

  assert.deepEqual(listErrors(body), [
    "5 code duplicate_code",
    "6 name required",
    "6 milk_type invalid",
    "7 phone invalid_phone",
    "8 bank_branch_code invalid_ifsc",
    "9 advance invalid_money",
    "10 row extra_cells",
  ]);
});

test("a row error carries the placeholders of its message", async () => {
  const { body } = await importIntoNewSite("Name,Advance\nFarmer A,-5", { dry_run: true });

  assert.deepEqual(body.errors[0].details, { min: "0.01", max: "9999999.99" });
});

test("names the ignored columns", async () => {
  const { body } = await importIntoNewSite("Sr No,Name,Father's Name\n1,Farmer A,Father A");

  assert.deepEqual(body.ignored_columns, ["Sr No", "Father's Name"]);
});

test("saves no row when one has an error", async () => {
  const { site, status, body } = await importIntoNewSite("Name,Mobile\nFarmer A,\nFarmer B,12");

  assert.deepEqual([status, body.error.code], [422, "invalid_rows"]);
  assert.deepEqual(await listFarmers(site), []);
});

test("refuses a code that another farmer of the site has", async () => {
  const { site } = await importIntoNewSite("Code,Name\n7,Farmer A");

  const { body } = await postFarmerFile(admin, site, "Code,Name,Milk\n007,Farmer B,cow");

  assert.deepEqual(listErrors(body), ["2 code duplicate_code"]);
});

for (const [form, file] of Object.entries({
  "with codes": "Code,Name,Milk\n1,Farmer A,cow\n2,Farmer B,cow",
  "with two namesakes and no codes": "Name,Milk\nFarmer A,cow\nFarmer A,cow",
})) {
  test(`importing a file ${form} twice adds nobody`, async () => {
    const { site } = await importIntoNewSite(file);

    const { items, skipped_count } = await readBody(postFarmerFile(admin, site, file));

    assert.deepEqual([items, skipped_count], [[], 2]);
    assert.deepEqual(await listFieldValues(site, "code"), ["1", "2"]);
  });
}

test("two concurrent imports of one file add each farmer once", async () => {
  const site = await createSite(admin);
  const importFile = () => readBody(postFarmerFile(admin, site, "Name,Milk\nFarmer A,cow"));

  await Promise.all([importFile(), importFile()]);

  assert.deepEqual(await listFieldValues(site, "code"), ["1"]);
});

for (const [cell, expected] of [
  ["₹ 1,23,456.50", ["advance 123456.50"]],
  ["1,000", ["advance 1000.00"]],
  ["१२,५", ["advance 12.50"]],
  ["1500.3000000000002", ["advance 1500.30"]],
  ["0", []],
]) {
  test(`reads the opening advance ${cell}`, async () => {
    const { site } = await importIntoNewSite(`Name,Advance\nFarmer A,"${cell}"`);

    assert.deepEqual(await listFirstFarmerLedger(site), expected);
  });
}

test("importing a file twice records its opening advance once", async () => {
  const file = "Name,Milk,Advance\nFarmer A,cow,500";
  const { site } = await importIntoNewSite(file);

  await readBody(postFarmerFile(admin, site, file));

  assert.deepEqual(await listFirstFarmerLedger(site), ["advance 500.00"]);
});

for (const [damage, cell, code] of [
  ["scientific notation", "1.23457E+15", "scientific_notation"],
  ["a number cell of 16 digits", 1234567890123450, "scientific_notation"],
  ["zeros after the 15th digit", "12345678901234500", "rounded_number"],
  ["expanded scientific notation", 123457000000, "rounded_number"],
  ["a failed lookup", { error: "#N/A" }, "formula_error"],
]) {
  test(`refuses an account number damaged by ${damage}`, async () => {
    const rows = [
      ["Name", "Account No"],
      ["Farmer A", cell],
    ];

    const { body } = await importIntoNewSite(buildWorkbook({ Farmers: rows }));

    assert.deepEqual(listErrors(body), [`2 bank_account ${code}`]);
  });
}

test("refuses a name whose letters were saved as question marks", async () => {
  const { body } = await importIntoNewSite("Name\n????? ?");

  assert.deepEqual(listErrors(body), ["2 name lost_characters"]);
});

for (const [reply, row, dry_run, expectedStatus] of [
  ["a dry run", "Farmer A,501234567891", true, 200],
  ["a saved import", "Farmer A,501234567891", false, 200],
  ["an invalid account", "Farmer A,501234567891/2", false, 422],
  ["an account in the advance column", "Farmer A,,501234567891", false, 422],
]) {
  test(`the reply to ${reply} holds no full account number`, async () => {
    const { status, body } = await importIntoNewSite(`Name,Account,Advance\n${row}`, { dry_run });

    assert.equal(status, expectedStatus);
    assert.doesNotMatch(JSON.stringify(body), /501234567891/);
  });
}

test("refuses a workbook with farmers on several sheets", async () => {
  const rows = [["Name"], ["Farmer A"]];

  const { body } = await importIntoNewSite(buildWorkbook({ North: rows, South: rows }));

  assert.deepEqual(
    [body.error.code, body.error.details.value],
    ["several_farmer_sheets", "North, South"],
  );
});

test("an operator cannot import into another site", async () => {
  const operator = await createStaffClient(admin, "operator", [await createSite(admin)]);

  const { status } = await postFarmerFile(operator, await createSite(admin), `${HEADER}\n${ROW}`);

  assert.equal(status, 403);
});
