function classifySizeIssue({ code, origin, minimum, maximum }) {
  if (origin === "number" || origin === "int") {
    return code === "too_big"
      ? { code: "too_large", max: maximum }
      : { code: "too_small", min: minimum };
  }
  if (code === "too_big")
    return { code: origin === "array" ? "too_many" : "too_long", max: maximum };
  return minimum === 1 ? { code: "required" } : { code: "too_short", min: minimum };
}

/**
 * Reduces a zod issue to `{ code, ...parameters }`. The app translates the code, and the server
 * returns it in `error.fields`. A custom check states its own code in `params`.
 */
export function classifyIssue(issue) {
  if (issue.params?.code) return issue.params;
  if (issue.code === "too_big" || issue.code === "too_small") return classifySizeIssue(issue);
  if ([undefined, null, ""].includes(issue.input)) return { code: "required" };
  return { code: issue.format === "email" ? "invalid_email" : "invalid" };
}
