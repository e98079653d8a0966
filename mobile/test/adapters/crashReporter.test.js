import * as Sentry from "@sentry/react-native";
import { createCrashReporter } from "../../adapters/crashReporter";
import { AppError } from "../../utils/AppError";

jest.mock("@sentry/react-native", () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = "https://key@sentry.example.com/1";

beforeEach(() => jest.clearAllMocks());

function getInitOptions() {
  createCrashReporter(DSN);
  return Sentry.init.mock.lastCall[0];
}

test("does not start Sentry without a DSN", () => {
  createCrashReporter(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test("starts Sentry without personal data or breadcrumbs", () => {
  expect(getInitOptions()).toMatchObject({ dsn: DSN, sendDefaultPii: false, maxBreadcrumbs: 0 });
});

test("tags a captured error with its code", () => {
  const error = new AppError("server_error");

  createCrashReporter(DSN).captureError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error, { tags: { code: "server_error" } });
});

test("drops the parts of an event that can hold personal data", () => {
  const event = getInitOptions().beforeSend({
    level: "error",
    user: { id: "1" },
    request: { url: "/farmers?search=Asha" },
    extra: { name: "Asha" },
    breadcrumbs: [{ message: "Asha" }],
    contexts: {
      os: { name: "Android" },
      device: { name: "Asha's phone", model: "A14" },
      state: {},
    },
  });

  expect(event).toEqual({
    level: "error",
    contexts: { os: { name: "Android" }, device: { model: "A14" } },
  });
});

test.each(["eyJhbGci.eyJzdWIi.c2ln", "asha@example.com", "98765 43210", "123456789012"])(
  "redacts %s from the text of an exception",
  (sensitiveText) => {
    const { exception } = getInitOptions().beforeSend({
      exception: { values: [{ type: "Error", value: `Refused ${sensitiveText} twice` }] },
    });

    expect(exception.values).toEqual([{ type: "Error", value: "Refused [redacted] twice" }]);
  },
);
