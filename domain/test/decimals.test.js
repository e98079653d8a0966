import assert from "node:assert/strict";
import { test } from "node:test";
import { parseDecimal, parseMoney } from "../src/decimals.js";

for (const [input, expected] of [
  ["१२.५", "12.5"],
  ["૧૨.૫", "12.5"],
  [" 12,5 ", "12.5"],
  ["1e3", null],
  ["1,2,3", null],
  ["", null],
]) {
  test(`parseDecimal("${input}") is ${expected}`, () => {
    assert.equal(parseDecimal(input), expected);
  });
}

for (const [input, expected] of [
  ["1,500", "1500.00"],
  ["1,23,456.50", "123456.50"],
  ["1,234,567", "1234567.00"],
  ["12,5", "12.50"],
  ["1.500", null],
  ["0,500", null],
  ["12,34,5", null],
]) {
  test(`parseMoney("${input}") is ${expected}`, () => {
    assert.equal(parseMoney(input), expected);
  });
}
