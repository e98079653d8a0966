import assert from "node:assert/strict";
import { test } from "node:test";
import { convertCellsToGrid, convertGridToCells, setGridRate } from "../src/rateGrid.js";

const GRID = {
  fatBounds: ["3.5", "4.0", "10.0"],
  snfBounds: ["8.0", "8.5", "9.0"],
  rates: [
    [null, "31.50"],
    ["33.00", "33.00"],
  ],
};

test("converts a grid to cells and back unchanged", () => {
  assert.deepEqual(convertCellsToGrid(convertGridToCells(GRID)), GRID);
});

test("repeats the rate of a cell that spans several bands", () => {
  const cells = [
    { fat_from: "4.0", fat_to: "10.0", snf_from: "8.0", snf_to: "9.0", rate: "33.00" },
    { fat_from: "3.5", fat_to: "4.0", snf_from: "8.5", snf_to: "9.0", rate: "31.50" },
  ];

  assert.deepEqual(convertCellsToGrid(cells), GRID);
});

test("gives a new band the rate at its start", () => {
  const grid = convertCellsToGrid(convertGridToCells(GRID), { snfBounds: ["8.7", "12.1"] });

  assert.deepEqual(grid.rates, [["31.50"], ["33.00"]]);
});

test("setGridRate replaces one rate", () => {
  const { rates } = setGridRate(GRID, { fatIndex: 1, snfIndex: 0 }, "32.00");

  assert.deepEqual(rates.flat(), [null, "31.50", "32.00", "33.00"]);
});
