import assert from "node:assert/strict";
import { test } from "node:test";
import { findRoundedAccounts } from "../src/imports/damagedValues.js";
import { matchFarmerField } from "../src/imports/farmerHeaders.js";
import { readFarmerSheet } from "../src/imports/farmerSheet.js";

function readLines(lines) {
  return readFarmerSheet([{ name: "Sheet1", rows: lines.map((line) => line.split("|")) }], "cow");
}

for (const [field, headers] of Object.entries({
  code: ["CODE", "Farmer ID", "Member No.", "किसान कोड"],
  name: ["Name", "Farmer's Name", "Name of the Member", "किसान का नाम", "Name / नाम"],
  phone: ["Mobile No", "phone", "मोबाइल नंबर", "फ़ोन"],
  village: ["Village", "गाँव", "ગામ"],
  milk_type: ["milk_type", "Cow/Buffalo", "दूध का प्रकार"],
  bank_holder: ["Account Holder Name", "खाताधारक"],
  bank_account: ["A/C No.", "bank_account", "खाता संख्या", "Account No (खाता संख्या)"],
  bank_branch_code: ["IFSC Code", "bank_branch_code", "IFSC कोड"],
  advance: ["Opening Advance", "Advance (₹)", "अग्रिम राशि"],
})) {
  test(`matches the common headers of ${field}`, () => {
    assert.deepEqual(
      headers.filter((header) => matchFarmerField(header) !== field),
      [],
    );
  });
}

test("matches no header that only contains a known word", () => {
  const headers = ["Father's Name", "Bank Name", "PIN Code", "Sr No", "Account Type", ""];

  assert.deepEqual(headers.filter(matchFarmerField), []);
});

test("skips titles, empty rows, repeated headers and totals, and keeps the row numbers", () => {
  const { rows } = readLines(["List", "", "Name", "Farmer A", "", "Name", "Farmer B", "Total: 2"]);

  assert.deepEqual(
    rows.map(({ row_number, values }) => [row_number, values.name]),
    [
      [4, "Farmer A"],
      [7, "Farmer B"],
    ],
  );
});

test("unwraps the forms in which exports write a code", () => {
  const { rows } = readLines(["Code|Name", "'007|Farmer A", '="008"|Farmer B', "9.0|Farmer C"]);

  assert.deepEqual(
    rows.map(({ values }) => values.code),
    ["007", "008", "9"],
  );
});

test("names an ignored column without a header by its letter", () => {
  assert.deepEqual(readLines(["||Name", "|41|Farmer A"]).ignored_columns, ["B"]);
});

test("refuses two columns for one field", () => {
  assert.throws(() => readLines(["Name|Phone|Mobile"]), {
    code: "repeated_column",
    details: { value: "Phone, Mobile" },
  });
});

test("refuses a sheet without a name column", () => {
  assert.throws(() => readLines(["1|Farmer A"]), { code: "no_name_column" });
});

test("trusts an account that ends in 0 when an equally long one kept its digits", () => {
  assert.deepEqual(findRoundedAccounts(["1234567890123450", "1234567890123456"]), new Set());
});

test("trusts an account with a leading zero, which was never a number", () => {
  assert.deepEqual(findRoundedAccounts(["0234567890123450"]), new Set());
});
