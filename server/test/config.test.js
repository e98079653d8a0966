import assert from "node:assert/strict";
import { test } from "node:test";
import { DEV_ENVIRONMENT } from "../../dev/server/environment.js";
import { readConfig } from "../src/config.js";

function readConfigWith(variables) {
  return readConfig({
    ...DEV_ENVIRONMENT,
    DATABASE_URL: "postgres://db.example/dairy",
    ...variables,
  });
}

test("names every missing variable", () => {
  assert.throws(() => readConfig({}), {
    message:
      "DATABASE_URL is required; TOKEN_SECRET is required; ENCRYPTION_KEYS is required; SMTP_URL is required; MAIL_FROM is required",
  });
});

for (const [variables, expectedMessage] of [
  [{ TOKEN_SECRET: "" }, "TOKEN_SECRET is required"],
  [{ TOKEN_SECRET: "x".repeat(31) }, "TOKEN_SECRET must have at least 32 characters"],
  [{ DATABASE_URL: "mysql://db.example/dairy" }, "DATABASE_URL must start with postgres://"],
  [{ ENCRYPTION_KEYS: "not a key" }, "ENCRYPTION_KEYS[0] must be base64"],
  [
    {
      ENCRYPTION_KEYS: `${DEV_ENVIRONMENT.ENCRYPTION_KEYS},${Buffer.alloc(16).toString("base64")}`,
    },
    "ENCRYPTION_KEYS[1] must decode to 32 bytes, got 16",
  ],
  [{ SMTP_URL: "mail.example:587" }, "SMTP_URL must be an smtp:// or smtps:// URL"],
  [{ MAIL_FROM: "DoodhBahi" }, "MAIL_FROM must hold an email address"],
  [{ SMS_WEBHOOK_URL: "relay.example/sms" }, "SMS_WEBHOOK_URL must be an http:// or https:// URL"],
  [
    { PUSH_WEBHOOK_URL: "ftp://relay.example" },
    "PUSH_WEBHOOK_URL must be an http:// or https:// URL",
  ],
  [{ PORT: "http" }, "PORT must be an integer from 0 to 65535"],
  [{ PORT: "65536" }, "PORT must be an integer from 0 to 65535"],
  [
    { TRUST_PROXY: "nginx" },
    "TRUST_PROXY must be true, false, a hop count or a list of addresses and subnets",
  ],
  [{ DEFAULT_PHONE_COUNTRY: "India" }, "DEFAULT_PHONE_COUNTRY must be an ISO 3166 country code"],
]) {
  test(`names the variable in ${JSON.stringify(variables)}`, () => {
    assert.throws(() => readConfigWith(variables), { message: expectedMessage });
  });
}

test("applies the defaults", () => {
  const { host, port, trustProxy, defaultPhoneCountry } = readConfigWith({});

  assert.deepEqual(
    [host, port, trustProxy, defaultPhoneCountry],
    ["127.0.0.1", 3000, "loopback", "IN"],
  );
});

test("gives TRUST_PROXY the type that Express expects", () => {
  const settings = ["false", "2", "loopback, 10.0.0.0/8"].map(
    (TRUST_PROXY) => readConfigWith({ TRUST_PROXY }).trustProxy,
  );

  assert.deepEqual(settings, [false, 2, "loopback, 10.0.0.0/8"]);
});
