/** An expected failure. The app shows the translation of `code`, filled with `details`. */
export class AppError extends Error {
  constructor(code, { message = code, status, fields, details } = {}) {
    super(message);
    Object.assign(this, { name: "AppError", code, status, fields, details });
  }
}
