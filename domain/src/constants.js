export const STAFF_ROLES = ["admin", "operator", "processor"];
export const LANGUAGES = ["en", "hi", "mr", "gu"];
export const SITE_TYPES = ["vlcc", "bmc", "chilling", "plant"];
export const MILK_TYPES = ["cow", "buffalo", "mixed"];
export const SHIFTS = ["morning", "evening"];
export const COLLECTION_STATUSES = ["accepted", "rejected", "paid", "voided"];
export const CYCLE_TYPES = ["d10", "d15", "monthly"];
export const CYCLE_STATUSES = ["draft", "finalised"];
export const AUDITED_RECORD_TYPES = [
  "user",
  "farmer",
  "rate_chart",
  "collection",
  "cycle",
  "ledger_entry",
  "payout",
];

/** Decimal scale and inclusive input limits of each measurement. */
export const MEASUREMENTS = {
  litres: { scale: 3, min: "0.1", max: "200" },
  fat: { scale: 1, min: "1.0", max: "15.0" },
  snf: { scale: 1, min: "5.0", max: "12.0" },
  clr: { scale: 1, min: "0", max: "50" },
  water_pct: { scale: 1, min: "0", max: "100" },
};

export const KILOGRAMS_PER_LITRE = "1.03";

export const MAX_BATCH_SIZE = 500;
export const MAX_PAGE_SIZE = 200;
export const MAX_CELL_COUNT = 10100;
