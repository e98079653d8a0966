import assert from "node:assert/strict";
import { test } from "node:test";
import { calculateAmount } from "@doodhbahi/domain/pricing";
import Big from "big.js";
import fc from "fast-check";
import { server } from "./support/testServer.js";

const litresArbitrary = fc
  .integer({ min: 100, max: 200_000 })
  .map((millilitres) => Big(millilitres).div(1000).toFixed(3));
const rateArbitrary = fc
  .integer({ min: 1, max: 20_000 })
  .map((paise) => Big(paise).div(100).toFixed(2));

test("calculateAmount equals PostgreSQL's round(litres * rate, 2)", async () => {
  const property = fc.asyncProperty(litresArbitrary, rateArbitrary, async (litres, rate) => {
    const { rows } = await server.pool.query(
      "SELECT round($1::numeric * $2::numeric, 2) AS amount",
      [litres, rate],
    );
    assert.equal(calculateAmount(litres, rate), rows[0].amount);
  });
  await fc.assert(property, {
    seed: 1,
    numRuns: 2000,
    examples: [
      ["1.150", "40.10"],
      ["2.050", "30.30"],
    ],
  });
});
