// fast-check arbitraries for a field of listFields. The field's valid value shows its type.
import fc from "fast-check";

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}/;
const DECIMAL_PATTERN = /^\d+\.\d+$/;
// A longer URL would exceed Node's header size limit before it reaches the app.
const OVERLONG_URL_TEXT_LENGTH = 5000;
const OVERLONG_BODY_TEXT_LENGTH = 25_000;

const nulTextArbitrary = fc.tuple(fc.string(), fc.string()).map((parts) => parts.join("\0"));
const impossibleDateArbitrary = fc.constantFrom(
  "2026-02-29",
  "2026-04-31",
  "2026-13-01",
  "2026-00-10",
  "0000-01-01",
  "99999-01-01",
);
const hugeNumberArbitrary = fc.oneof(
  fc.double({ min: 1e16, max: Number.MAX_VALUE, noNaN: true }),
  fc.bigInt({ min: -(10n ** 60n), max: -(10n ** 16n) }).map(String),
);

/** Values at the edges of what the schemas accept, which therefore reach the database. */
const boundaryValueArbitrary = fc.constantFrom(
  ...["", " ", "%", "_", "\\", "'", '"', "{}", "__proto__", "१२.५", "12,5", "1.", "-0", "🐄"],
  ...["2000-01-01", "2099-12-31", "1970-01-01T00:00:00Z", "9998-12-31T23:59:59.999999999-23:59"],
  ...["00000000-0000-0000-0000-000000000000", "999999999999.99", "9999999.99", "99999.99"],
  ...[0, -1, 0.1, 200, 2 ** 31 - 1, -(2 ** 31), Number.MAX_SAFE_INTEGER, true, false, null],
);

function encodeCursor(sortKey) {
  return Buffer.from(JSON.stringify(sortKey)).toString("base64url");
}

const sortKeyArbitrary = fc.oneof(
  fc.tuple(boundaryValueArbitrary),
  fc.tuple(boundaryValueArbitrary, fc.oneof(fc.uuid(), boundaryValueArbitrary)),
  fc.tuple(fc.constant("2026-06-05"), boundaryValueArbitrary, fc.uuid()),
  fc.tuple(fc.constant("2026-06-05"), fc.uuid(), boundaryValueArbitrary),
);

function getWrongTypeArbitrary({ keys, value }) {
  if (keys[0] === "id") return fc.integer();
  // A repeated query parameter arrives as an array.
  if (keys[0] === "query") return fc.array(fc.string(), { minLength: 2, maxLength: 3 });
  if (typeof value === "object") return fc.oneof(fc.integer(), fc.boolean());
  return fc.constantFrom({}, [], [value], { value }, typeof value === "boolean" ? 1 : true);
}

/** Returns one arbitrary for each kind of value that the field must refuse. */
export function listInvalidValueArbitraries(field) {
  const { keys, name, value } = field;
  const textLength = keys[0] === "body" ? OVERLONG_BODY_TEXT_LENGTH : OVERLONG_URL_TEXT_LENGTH;
  const arbitraries = [
    getWrongTypeArbitrary(field),
    nulTextArbitrary,
    fc.constant("x".repeat(textLength)),
  ];
  if (DATE_PATTERN.test(value)) {
    arbitraries.push(impossibleDateArbitrary.map((date) => value.replace(DATE_PATTERN, date)));
  }
  if (typeof value === "number" || DECIMAL_PATTERN.test(value))
    arbitraries.push(hugeNumberArbitrary);
  if (name === "cursor") arbitraries.push(fc.tuple(nulTextArbitrary, fc.uuid()).map(encodeCursor));
  return arbitraries;
}

/** Returns an arbitrary of values that the field may accept or refuse; undefined omits it. */
export function getUnusualValueArbitrary({ keys, name }) {
  if (name === "cursor") return sortKeyArbitrary.map(encodeCursor);
  return fc.oneof(
    { arbitrary: boundaryValueArbitrary, weight: 4 },
    fc.constant(undefined),
    fc.uuid(),
    fc.string({ unit: "binary" }),
    keys[0] === "body" ? fc.oneof(fc.jsonValue(), fc.constant("\uD83D")) : fc.double(),
  );
}
