import { createSecretKey } from "node:crypto";
import express from "express";
import { isSupportedCountry } from "libphonenumber-js/max";
import { z } from "zod";

const ENCRYPTION_KEY_BYTES = 32;

const encryptionKeySchema = z
  .base64("must be base64")
  .transform((text) => Buffer.from(text, "base64"))
  .refine((key) => key.length === ENCRYPTION_KEY_BYTES, {
    error: ({ input }) => `must decode to ${ENCRYPTION_KEY_BYTES} bytes, got ${input.length}`,
  });

/** Express distinguishes a boolean, a hop count and a list of subnets by type. */
function parseTrustProxy(text) {
  return /^(true|false|\d+)$/.test(text) ? JSON.parse(text) : text;
}

function isValidTrustProxy(setting) {
  try {
    express().set("trust proxy", setting);
    return true;
  } catch {
    return false;
  }
}

const webhookUrlSchema = z
  .url({ protocol: /^https?$/, error: "must be an http:// or https:// URL" })
  .optional();

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
  TOKEN_SECRET: z.string().min(32, "must have at least 32 characters"),
  ENCRYPTION_KEYS: z
    .string()
    .transform((text) => text.split(",").map((key) => key.trim()))
    .pipe(z.array(encryptionKeySchema)),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// URL" }),
  MAIL_FROM: z.string().includes("@", "must hold an email address"),
  SMS_WEBHOOK_URL: webhookUrlSchema,
  PUSH_WEBHOOK_URL: webhookUrlSchema,
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number("must be an integer from 0 to 65535").int().min(0).max(65535).default(3000),
  TRUST_PROXY: z
    .string()
    .default("loopback")
    .transform(parseTrustProxy)
    .refine(
      isValidTrustProxy,
      "must be true, false, a hop count or a list of addresses and subnets",
    ),
  DEFAULT_PHONE_COUNTRY: z
    .string()
    .refine((code) => isSupportedCountry(code), "must be an ISO 3166 country code")
    .default("IN"),
});

function describeIssue({ path, input, message }) {
  return `${z.core.toDotPath(path)} ${input === undefined ? "is required" : message}`;
}

/** @throws {Error} naming each missing or invalid variable. An empty variable counts as unset. */
export function readConfig(environment) {
  const setVariables = Object.entries(environment).filter(([, value]) => value !== "");
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(setVariables), {
    reportInput: true,
  });
  if (error) throw new Error(error.issues.map(describeIssue).join("; "));
  return {
    databaseUrl: data.DATABASE_URL,
    // Given a string, jsonwebtoken first tries to parse it as a public key, which is slow.
    tokenKey: createSecretKey(data.TOKEN_SECRET, "utf8"),
    encryptionKeys: data.ENCRYPTION_KEYS,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    smsWebhookUrl: data.SMS_WEBHOOK_URL,
    pushWebhookUrl: data.PUSH_WEBHOOK_URL,
    host: data.HOST,
    port: data.PORT,
    trustProxy: data.TRUST_PROXY,
    defaultPhoneCountry: data.DEFAULT_PHONE_COUNTRY,
  };
}
