/** A violated business rule. `code` is the API error code that the app translates. */
export class RuleError extends Error {
  constructor(code, message) {
    super(message);
    this.name = "RuleError";
    this.code = code;
  }
}
