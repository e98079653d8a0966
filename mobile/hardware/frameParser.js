const MAX_LINE_LENGTH = 128;
const NUMBER_PATTERN = /^\d{1,4}(\.\d{1,4})?$/;
const ANALYZER_FIELDS = new Map([
  ["FAT", "fat"],
  ["SNF", "snf"],
  ["CLR", "clr"],
  ["WATER", "water_pct"],
]);

function parseAnalyzerValues(pairs) {
  const values = {};
  for (const pair of pairs) {
    const [name, value, surplus] = pair.split("=");
    const field = ANALYZER_FIELDS.get(name);
    if (!field || field in values || surplus !== undefined || !NUMBER_PATTERN.test(value))
      return null;
    values[field] = value;
  }
  return values.fat && values.snf ? values : null;
}

/** Returns `{ instrument, values }` for a scale or analyzer line, or null if it is malformed. */
export function parseFrame(line) {
  const [type, ...parts] = line.trim().split(",");
  if (type === "W" && parts.length === 1 && NUMBER_PATTERN.test(parts[0])) {
    return { instrument: "scale", values: { litres: parts[0] } };
  }
  const values = type === "A" && parseAnalyzerValues(parts);
  return values ? { instrument: "analyzer", values } : null;
}

/** Returns a function that takes the next chunk of one connection and returns its complete frames. */
export function createFrameParser() {
  let partialLine = "";
  return function parseChunk(chunk) {
    const lines = (partialLine + chunk).split("\n");
    // One character beyond the cap is kept, so that an overlong line is still discarded whole.
    partialLine = lines.pop().slice(0, MAX_LINE_LENGTH + 1);
    return lines
      .filter((line) => line.length <= MAX_LINE_LENGTH)
      .map(parseFrame)
      .filter(Boolean);
  };
}
