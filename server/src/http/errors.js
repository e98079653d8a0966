const FOREIGN_KEY_VIOLATION = "23503";

export class ApiError extends Error {
  /** @param fields optional map of field name to validation code */
  constructor(status, code, message, fields) {
    super(message);
    this.name = "ApiError";
    this.status = status;
    this.code = code;
    this.fields = fields;
  }

  toJSON() {
    return { code: this.code, message: this.message, fields: this.fields, details: this.details };
  }
}

export function createFieldError(field, validationCode, message) {
  return new ApiError(400, "invalid_input", `${field}: ${message}`, { [field]: validationCode });
}

/** Returns `record`, or throws 404 if it is undefined. */
export function requireRecord(record, recordType, id) {
  if (!record) throw new ApiError(404, "not_found", `${recordType} ${id} not found`);
  return record;
}

/** Awaits `queryPromise`, and throws `createError()` if it violates the named `constraint`. */
export async function mapConstraintError(queryPromise, constraint, createError) {
  try {
    return await queryPromise;
  } catch (error) {
    throw error.constraint === constraint ? createError() : error;
  }
}

/** Awaits a DELETE, and throws 409 with `code` if other rows still reference the record. */
export async function mapReferenceError(queryPromise, code) {
  try {
    return await queryPromise;
  } catch (error) {
    if (error.code !== FOREIGN_KEY_VIOLATION) throw error;
    throw new ApiError(
      409,
      code,
      `The record is referenced by ${error.table}; deactivate it instead`,
    );
  }
}

export function createDuplicateCodeError() {
  return new ApiError(409, "duplicate_code", "Code already used", { code: "duplicate_code" });
}
