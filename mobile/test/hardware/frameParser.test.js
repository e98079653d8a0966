import fc from "fast-check";
import { createFrameParser, parseFrame } from "../../hardware/frameParser";

const ANALYZER_LINE = "A,FAT=4.2,SNF=8.6,CLR=28.5,WATER=0.0";
const bytesArbitrary = fc
  .uint8Array({ maxLength: 300, size: "max" })
  .map((bytes) => String.fromCharCode(...bytes));

test("parses a scale frame that ends in CRLF", () => {
  expect(createFrameParser()("W,12.450\r\n")).toEqual([
    { instrument: "scale", values: { litres: "12.450" } },
  ]);
});

test("parses an analyzer frame", () => {
  expect(parseFrame(ANALYZER_LINE).values).toEqual({
    fat: "4.2",
    snf: "8.6",
    clr: "28.5",
    water_pct: "0.0",
  });
});

test.each([
  "",
  "W,",
  "W,12,450",
  "W,-1",
  "W,1e3",
  ".450",
  "A,FAT=4.2",
  "A,FAT=4.2,SNF=",
  "A,FAT=4.2,SNF=8.6,FAT=5.0",
  "X,1",
])("ignores the malformed line %j", (line) => {
  expect(parseFrame(line)).toBeNull();
});

test("gives the same frames however the bytes are split", () => {
  const streamArbitrary = fc
    .array(
      fc.oneof(
        fc.constantFrom("W,12.450\n", `${ANALYZER_LINE}\r\n`, " ".repeat(125)),
        bytesArbitrary,
      ),
    )
    .map((parts) => parts.join(""));
  const property = fc.property(
    streamArbitrary,
    fc.array(fc.nat(), { maxLength: 100, size: "max" }),
    (stream, randomOffsets) => {
      const offsets = [
        0,
        ...randomOffsets
          .map((offset) => offset % (stream.length + 1))
          .sort((first, second) => first - second),
      ];
      const parseChunk = createFrameParser();
      const frames = offsets.flatMap((offset, index) =>
        parseChunk(stream.slice(offset, offsets[index + 1])),
      );
      expect(frames).toEqual(createFrameParser()(stream));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test("reads the next frame after arbitrary bytes", () => {
  const property = fc.property(bytesArbitrary, (noise) => {
    expect(createFrameParser()(`${noise}\nW,1.5\n`).at(-1).values).toEqual({ litres: "1.5" });
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
