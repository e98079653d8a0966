import * as Sentry from "@sentry/react-native";

// Session tokens, email addresses, and digit runs as long as a code, phone or account number.
const SENSITIVE_TEXT_PATTERN = /eyJ[\w.-]+|[^\s@]+@[^\s@]+|\d[\d -]{4,}\d/g;

function redactText(text) {
  return text?.replace(SENSITIVE_TEXT_PATTERN, "[redacted]");
}

/** Keeps the stack trace and device facts, and drops every part that can hold personal data. */
function removePersonalData({ user, request, extra, breadcrumbs, contexts, ...event }) {
  const { name, ...device } = contexts?.device ?? {};
  return {
    ...event,
    contexts: { app: contexts?.app, os: contexts?.os, device },
    message: redactText(event.message),
    exception: event.exception && {
      values: event.exception.values.map((exception) => ({
        ...exception,
        value: redactText(exception.value),
      })),
    },
  };
}

/** Without `dsn` the SDK is never started, and capturing does nothing. */
export function createCrashReporter(dsn) {
  // Native crashes bypass beforeSend, so breadcrumbs (URLs, tapped labels) are never recorded.
  if (dsn)
    Sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0, beforeSend: removePersonalData });
  return {
    captureError(error) {
      Sentry.captureException(error, { tags: { code: error?.code } });
    },
  };
}
