import assert from "node:assert/strict";
import { test } from "node:test";
import { formatCsvRows } from "../src/csv.js";

test("writes null as an empty field and keeps a decimal's scale", () => {
  assert.equal(formatCsvRows([["10.000", null, 3]]), "10.000,,3\r\n");
});

test("quotes commas, quotes and line breaks", () => {
  assert.equal(formatCsvRows([["a,b", 'a"b', "a\nb"]]), '"a,b","a""b","a\nb"\r\n');
});

for (const prefix of ["=", "+", "-", "@", "\t", "\r", "\n", "＝"]) {
  test(`escapes a value that starts with ${JSON.stringify(prefix)}`, () => {
    assert.equal(formatCsvRows([[`${prefix}A1`]]), `"'${prefix}A1"\r\n`);
  });
}

test("escapes a formula that spans several lines", () => {
  assert.equal(formatCsvRows([["=A1\n+A2"]]), `"'=A1\n+A2"\r\n`);
});
