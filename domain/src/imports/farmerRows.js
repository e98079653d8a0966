import { farmerSchema } from "../schemas/farmers.js";
import { classifyIssue } from "../schemas/issues.js";
import { ledgerAmountSchema } from "../schemas/ledger.js";
import { listDamagedValues } from "./damagedValues.js";

const EXTRA_CELLS_ERROR = {
  field: "row",
  code: "extra_cells",
  message: "row: has a value in a column without a header",
};

const importedFarmerSchema = farmerSchema
  .omit({ site_id: true })
  .partial({ code: true })
  .extend({ advance: ledgerAmountSchema.optional() });

function convertIssueToError(issue) {
  const [field] = issue.path;
  const { code, ...details } = classifyIssue(issue);
  // The schema's own range message quotes the value, which may be a misplaced account number.
  const messages = {
    required: "is required",
    out_of_range: `must be between ${details.min} and ${details.max}`,
  };
  return { field, code, message: `${field}: ${messages[code] ?? issue.message}`, details };
}

/**
 * Validates a row of readFarmerSheet. Returns `{ farmer, errors }`, where `farmer` is absent unless
 * `errors` (`{ field, code, message, details? }` each) is empty.
 */
export function parseFarmerRow({ values, hasExtraCells }, roundedAccounts) {
  if (hasExtraCells) return { errors: [EXTRA_CELLS_ERROR] };
  const damageErrors = listDamagedValues(values, roundedAccounts);
  if (damageErrors.length > 0) return { errors: damageErrors };

  const { data, error } = importedFarmerSchema.safeParse(values, { reportInput: true });
  return { farmer: data, errors: error?.issues.map(convertIssueToError) ?? [] };
}
