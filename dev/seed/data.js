// A fictional cooperative. The generator is seeded, so the data differs only by today's date.
import { randomUUID } from "node:crypto";
import { generateGrid } from "@doodhbahi/domain/rateFormula";
import { convertGridToCells } from "@doodhbahi/domain/rateGrid";

export const SITES = [
  { code: "PLANT", name: "Banas Ghati Dairy Plant", type: "plant", lat: 26.16, lng: 75.79 },
  {
    code: "NCC",
    name: "Nayagaon Chilling Center",
    type: "chilling",
    parent: "PLANT",
    lat: 26.33,
    lng: 75.98,
  },
  { code: "DBC", name: "Devpura Bulk Cooler", type: "bmc", parent: "NCC", lat: 26.42, lng: 75.72 },
  { code: "AMR", name: "Amarpura", type: "vlcc", parent: "DBC", lat: 26.58, lng: 75.62 },
  { code: "GOP", name: "Gopalpura", type: "vlcc", parent: "DBC", lat: 26.6, lng: 75.92 },
  { code: "KSN", name: "Kishanpura", type: "vlcc", parent: "DBC", lat: 26.3, lng: 75.52 },
  { code: "RMP", name: "Rampura", type: "vlcc", parent: "NCC", lat: 26.47, lng: 76.04 },
  {
    code: "SLM",
    name: "Shri Laxmipura Mahila Dugdh Utpadak Samiti",
    type: "vlcc",
    parent: "NCC",
    lat: 26.14,
    lng: 76.06,
  },
];

const FARMERS_PER_SITE = 30;
const GIVEN_NAMES = [
  "Kamla",
  "Ramesh",
  "Sunita",
  "Mohan",
  "Geeta",
  "Suresh",
  "Shakuntala Devi",
  "Hanuman Prasad",
  "Radha",
  "Bhanwar Lal",
  "Meena",
];
const FAMILY_NAMES = ["Choudhary", "Yadav", "Gurjar", "Sharma", "Saini", "Shekhawat", "Kumawat"];
const HINDI_NAMES = ["सीता देवी", "गोपाल यादव", "लक्ष्मी बाई गुर्जर"];

/** Returns a function that gives numbers in [min, max), from a Lehmer generator. */
export function createRandom(seed) {
  let state = seed;
  return function getRandomNumber(min, max) {
    state = (state * 48271) % 2147483647;
    return min + (state / 2147483647) * (max - min);
  };
}

export function buildFarmers(site, siteIndex) {
  return Array.from({ length: FARMERS_PER_SITE }, (_, index) => {
    const number = siteIndex * FARMERS_PER_SITE + index;
    const name =
      index % 10 === 4
        ? HINDI_NAMES[number % HINDI_NAMES.length]
        : `${GIVEN_NAMES[number % GIVEN_NAMES.length]} ${FAMILY_NAMES[number % FAMILY_NAMES.length]}`;
    const bankDetails = index % 6 !== 5 && {
      bank_holder: name,
      bank_account: `000012345${String(1000 + number * 37)}`,
      bank_branch_code: "DEMO0000001",
    };
    return {
      site_id: site.id,
      code: String(index + 1),
      name,
      milk_type: index % 3 === 2 ? "buffalo" : "cow",
      phone: String(9000000001 + number),
      village: site.name.split(" ").find((word) => word.endsWith("pura")),
      ...bankDetails,
    };
  });
}

export function buildRateChart({ name, milk_type, effective_from, fat_from, fat_to, fat_price }) {
  const grid = generateGrid({
    method: "solids",
    fat_price,
    snf_price: "240",
    kilograms_per_litre: "1.03",
    fat_from,
    fat_to,
    snf_from: "8.0",
    snf_to: "9.5",
    step: "0.1",
  });
  return {
    name,
    milk_type,
    effective_from,
    min_fat: fat_from,
    min_snf: "8.0",
    max_water_pct: "5.0",
    cells: convertGridToCells(grid),
  };
}

/** Returns the farmer's collection of one shift, or null if they did not come. */
export function buildCollection(farmer, date, shift, getRandomNumber) {
  if (farmer.code !== "1" && getRandomNumber(0, 1) < 0.06) return null;
  const usualLitres = (4 + ((Number(farmer.code) * 7) % 13)) * (shift === "morning" ? 1 : 0.85);
  const [usualFat, usualSnf] = farmer.milk_type === "cow" ? [4.1, 8.5] : [6.6, 9.0];
  const isDiluted = getRandomNumber(0, 1) < 0.012;
  return {
    id: randomUUID(),
    site_id: farmer.site_id,
    farmer_id: farmer.id,
    date,
    shift,
    litres: (usualLitres * getRandomNumber(0.88, 1.12)).toFixed(2),
    fat: (isDiluted ? usualFat * 0.65 : usualFat + getRandomNumber(-0.5, 0.5)).toFixed(1),
    snf: (usualSnf + getRandomNumber(-0.3, 0.3)).toFixed(1),
    source: getRandomNumber(0, 1) < 0.01 ? "manual" : "device",
    reject_reason: getRandomNumber(0, 1) < 0.004 ? "sour" : null,
    created_at: `${date}T${shift === "morning" ? "06" : "18"}:${farmer.code.padStart(2, "0")}:00+05:30`,
  };
}
