// Builds XLSX files. A cell is a string, a number, null, `{ error }` or `{ paddedNumber }`.
import { formatColumnName } from "@doodhbahi/domain/imports/cellAddresses";
import { strToU8, zipSync } from "fflate";

export const FIRST_SHEET_PATH = "xl/worksheets/sheet1.xml";

const MAIN_NAMESPACE = "http://schemas.openxmlformats.org/spreadsheetml/2006/main";
const RELATION_NAMESPACE = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
// Style 1 pads a number with zeros to 12 digits.
const STYLES_XML = `<styleSheet xmlns="${MAIN_NAMESPACE}">
  <numFmts><numFmt numFmtId="164" formatCode="000000000000"/></numFmts>
  <cellStyleXfs><xf numFmtId="0"/></cellStyleXfs>
  <cellXfs><xf numFmtId="0"/><xf numFmtId="164"/></cellXfs>
</styleSheet>`;
// How far the uncompressed size precedes the file name in the two ZIP headers of a file.
const LOCAL_SIZE_OFFSET = 8;
const CENTRAL_SIZE_OFFSET = 22;

function buildCellXml(cell, address, sharedStrings) {
  if (cell === null) return `<c r="${address}" s="0"/>`;
  if (typeof cell === "number") return `<c r="${address}"><v>${cell}</v></c>`;
  if (cell.error) return `<c r="${address}" t="e"><v>${cell.error}</v></c>`;
  if (cell.paddedNumber) return `<c r="${address}" s="1"><v>${cell.paddedNumber}</v></c>`;
  if (!sharedStrings.has(cell)) sharedStrings.set(cell, sharedStrings.size);
  return `<c r="${address}" t="s"><v>${sharedStrings.get(cell)}</v></c>`;
}

function buildSheetXml(rows, sharedStrings) {
  const rowsXml = rows.map((cells, rowIndex) => {
    const cellsXml = cells.map((cell, columnIndex) =>
      buildCellXml(cell, `${formatColumnName(columnIndex)}${rowIndex + 1}`, sharedStrings),
    );
    return `<row r="${rowIndex + 1}">${cellsXml.join("")}</row>`;
  });
  return `<worksheet xmlns="${MAIN_NAMESPACE}"><sheetData>${rowsXml.join("")}</sheetData></worksheet>`;
}

/** `rowsBySheetName` gives the sheets; `fileOverrides` (path → text) replaces files of the archive. */
export function buildWorkbook(rowsBySheetName, fileOverrides) {
  const sharedStrings = new Map();
  const files = {};
  let sheetsXml = "";
  let relationsXml = "";
  Object.entries(rowsBySheetName).forEach(([name, rows], sheetIndex) => {
    const id = sheetIndex + 1;
    files[`xl/worksheets/sheet${id}.xml`] = buildSheetXml(rows, sharedStrings);
    sheetsXml += `<sheet name="${name}" sheetId="${id}" r:id="rId${id}"/>`;
    relationsXml += `<Relationship Id="rId${id}" Type="${RELATION_NAMESPACE}/worksheet" Target="worksheets/sheet${id}.xml"/>`;
  });
  const stringsXml = [...sharedStrings.keys()].map((text) => `<si><t>${text}</t></si>`).join("");
  const entries = Object.entries({
    ...files,
    "xl/workbook.xml": `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATION_NAMESPACE}"><sheets>${sheetsXml}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships>${relationsXml}</Relationships>`,
    "xl/sharedStrings.xml": `<sst xmlns="${MAIN_NAMESPACE}">${stringsXml}</sst>`,
    "xl/styles.xml": STYLES_XML,
    ...fileOverrides,
  });
  return Buffer.from(
    zipSync(Object.fromEntries(entries.map(([path, xml]) => [path, strToU8(xml)]))),
  );
}

/** Returns a small workbook whose only sheet unzips to `mebibyteCount` MiB of spaces. */
export function buildInflatingWorkbook(mebibyteCount) {
  return buildWorkbook({ Sheet1: [] }, { [FIRST_SHEET_PATH]: " ".repeat(mebibyteCount * 2 ** 20) });
}

/** Returns a copy of `workbook` whose headers declare that its first sheet unzips to 1,000 bytes. */
export function understateSheetSize(workbook) {
  const copy = Buffer.from(workbook);
  copy.writeUInt32LE(1000, copy.indexOf(FIRST_SHEET_PATH) - LOCAL_SIZE_OFFSET);
  copy.writeUInt32LE(1000, copy.lastIndexOf(FIRST_SHEET_PATH) - CENTRAL_SIZE_OFFSET);
  return copy;
}
