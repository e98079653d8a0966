// Derives the entry on the collection screen from what the operator typed and what the box sent.
import { parseDecimal } from "@doodhbahi/domain/decimals";
import { RuleError } from "@doodhbahi/domain/errors";
import { calculateSnf } from "@doodhbahi/domain/lactometer";
import { priceCollection } from "@doodhbahi/domain/pricing";
import { measurementsSchema } from "@doodhbahi/domain/schemas/collections";
import { classifyIssue } from "@doodhbahi/domain/schemas/issues";
import { getUnusedValues } from "../../hardware/readings";

const REQUIRED_FIELDS = ["litres", "fat", "snf"];
const MAX_MEASUREMENT_LENGTH = 7;
const MAX_CODE_LENGTH = 20;

export const BACKSPACE_KEY = "backspace";

export function applyKey(field, text, key) {
  if (key === BACKSPACE_KEY) return text.slice(0, -1);
  if (key === "." && text.includes(".")) return text;
  return (text + key).slice(0, field === "code" ? MAX_CODE_LENGTH : MAX_MEASUREMENT_LENGTH);
}

/** Returns `{ values, source, isUnstable }`. A typed value, even a blank one, replaces the box's. */
export function combineValues(typedValues, { scale, analyzer }, organisation) {
  const deviceValues = { ...getUnusedValues(scale), ...getUnusedValues(analyzer) };
  const values = { ...deviceValues, ...typedValues };
  if (!values.snf && parseDecimal(values.clr) && parseDecimal(values.fat))
    values.snf = calculateSnf(values, organisation);

  const isTypedOver = (field) => field in typedValues;
  const isFromDevice =
    REQUIRED_FIELDS.every((field) => field in deviceValues) &&
    !Object.keys(deviceValues).some(isTypedOver);
  // Once its required values are typed over, an instrument no longer holds up the entry.
  const isInUse = (reading) =>
    REQUIRED_FIELDS.some((field) => field in getUnusedValues(reading) && !isTypedOver(field));
  return {
    values,
    source: isFromDevice ? "device" : "manual",
    isUnstable: [scale, analyzer].some((reading) => isInUse(reading) && !reading.isStable),
  };
}

/** Returns the measurements with their price as `{ priced }`, or `{ problem: { code, field? } }`. */
export function priceValues(values, chart) {
  const { data, error } = measurementsSchema.safeParse(values, { reportInput: true });
  if (error)
    return { problem: { field: error.issues[0].path[0], ...classifyIssue(error.issues[0]) } };
  try {
    return { priced: { ...data, ...priceCollection(data, chart) } };
  } catch (pricingError) {
    if (!(pricingError instanceof RuleError)) throw pricingError;
    return { problem: { code: pricingError.code } };
  }
}
