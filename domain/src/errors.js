/** A violated business rule. The app translates `code`, with `details` as its placeholders. */
export class RuleError extends Error {
  constructor(code, message, details) {
    super(message);
    this.name = "RuleError";
    this.code = code;
    this.details = details;
  }
}
