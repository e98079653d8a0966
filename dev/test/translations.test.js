import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { REJECT_REASONS } from "@doodhbahi/domain/collectionRules";
import * as constants from "@doodhbahi/domain/constants";
import { LEDGER_KINDS } from "@doodhbahi/domain/ledger";
import { PAYOUT_METHODS } from "@doodhbahi/domain/schemas/payouts";
import { NOTIFICATION_EVENTS } from "@doodhbahi/server/src/modules/notifications/render.js";

const ROOT_DIRECTORY = join(import.meta.dirname, "../..");
const TRANSLATED_LANGUAGES = constants.LANGUAGES.filter((language) => language !== "en");

function readSource(...directories) {
  return directories
    .flatMap((directory) =>
      readdirSync(join(ROOT_DIRECTORY, directory), { recursive: true }).map((path) =>
        join(directory, path),
      ),
    )
    .filter((path) => path.endsWith(".js") && !/\b(node_modules|test|bench|dist)\b/.test(path))
    .map((path) => readFileSync(join(ROOT_DIRECTORY, path), "utf8"))
    .join("\n");
}

function flattenEntries(node, prefix = "") {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`),
  );
}

function readEntries(directory, language) {
  return flattenEntries(
    JSON.parse(readFileSync(join(ROOT_DIRECTORY, directory, "i18n", `${language}.json`), "utf8")),
  );
}

function readKeys(directory) {
  return readEntries(directory, "en").map(([key]) => key.replace(/_(one|other)$/, ""));
}

function listMatches(source, pattern) {
  return [...new Set([...source.matchAll(pattern)].map((match) => match[1]))];
}

const productSource = readSource("mobile", "server/src", "domain/src");
const productWords = new Set(productSource.match(/\w+/g));

const SHARED_FAMILIES = {
  shifts: constants.SHIFTS,
  milkTypes: constants.MILK_TYPES,
  ledgerKinds: LEDGER_KINDS,
  payoutMethods: PAYOUT_METHODS,
  rejectReasons: REJECT_REASONS,
};
/** For each directory with translations, the values that complete its computed keys. */
const KEY_FAMILIES = {
  mobile: {
    ...SHARED_FAMILIES,
    roles: constants.STAFF_ROLES,
    siteTypes: constants.SITE_TYPES,
    collectionStatuses: constants.COLLECTION_STATUSES,
    cycleTypes: constants.CYCLE_TYPES,
    cycleStatuses: constants.CYCLE_STATUSES,
    recordTypes: constants.AUDITED_RECORD_TYPES,
  },
  "server/src": {
    ...SHARED_FAMILIES,
    notifications: Object.keys(NOTIFICATION_EVENTS).flatMap((event) => [
      `${event}.title`,
      `${event}.body`,
    ]),
  },
};

for (const [directory, families] of Object.entries(KEY_FAMILIES)) {
  const source = readSource(directory);
  const keys = readKeys(directory);

  for (const language of TRANSLATED_LANGUAGES) {
    test(`${directory}: ${language} has the keys and placeholders of en`, () => {
      const readPlaceholders = (code) =>
        Object.fromEntries(
          readEntries(directory, code).map(([key, text]) => [
            key,
            listMatches(text, /{{(.*?)}}/g).sort(),
          ]),
        );
      assert.deepEqual(readPlaceholders(language), readPlaceholders("en"));
    });
  }

  test(`${directory}: no key is missing`, () => {
    const namespaces = new Set(keys.map((key) => key.split(".")[0]));
    const usedKeys = [
      ...listMatches(source, /\bt\(\s*"([\w.]+)"/g),
      ...listMatches(source, /"(\w+\.[\w.]+)"/g).filter(
        (text) => namespaces.has(text.split(".")[0]) && !text.endsWith(".csv"),
      ),
      ...Object.entries(families).flatMap(([family, values]) =>
        values.map((value) => `${family}.${value}`),
      ),
    ];
    assert.deepEqual(
      usedKeys.filter((key) => !keys.includes(key)),
      [],
    );
  });

  test(`${directory}: no key is unused`, () => {
    const computedFamilies = listMatches(source, /`(\w+)\.\$\{/g);
    const isUsed = (key) => {
      const [family, value] = key.split(".");
      return (
        source.includes(`"${key}"`) ||
        (computedFamilies.includes(family) && productWords.has(value))
      );
    };
    assert.deepEqual(
      keys.filter((key) => !isUsed(key)),
      [],
    );
  });
}

test("the app translates every error code", () => {
  const codes = listMatches(
    productSource,
    /(?:new (?:ApiError\(\s*\d+,|RuleError\(|AppError\()|create(?:File|Row)Error\()\s*"(\w+)"/g,
  );
  const keys = readKeys("mobile");
  assert.ok(codes.includes("duplicate_code"));
  assert.deepEqual(
    codes.filter((code) => !keys.includes(`errors.${code}`)),
    [],
  );
});

for (const language of TRANSLATED_LANGUAGES) {
  test(`every training article exists in ${language}`, () => {
    const listArticles = (code) => readdirSync(join(ROOT_DIRECTORY, "server/training", code));
    assert.deepEqual(listArticles(language), listArticles("en"));
  });
}
