// read-excel-file loads a whole workbook before it returns a row, reads a formula error as an empty
// cell, and ignores the number format that shows 1234 as 001234. This scan covers those three gaps.
import { basename } from "node:path/posix";
import { parseCellAddress } from "@doodhbahi/domain/imports/cellAddresses";
import { assertCellWithinLimits } from "../sheetLimits.js";
import { scanArchive } from "./archive.js";

const METADATA_PATH_PATTERN = /^xl\/(workbook\.xml|_rels\/workbook\.xml\.rels|styles\.xml)$/;
const SHEET_PATH_PATTERN = /^xl\/worksheets\/[^/]+\.xml$/;

/** Returns the sheet name of each XML file name, and the zero-padded width of each style index. */
async function readMetadata(bytes) {
  const sheets = [];
  const fileNamesByRelationId = new Map();
  const formatCodesById = new Map();
  const styleFormatIds = [];
  let hasCellStylesStarted = false;
  await scanArchive(bytes, METADATA_PATH_PATTERN, ({ name, getAttribute }) => {
    if (name === "sheet") {
      sheets.push({ relationId: getAttribute("r:id"), name: getAttribute("name") });
    } else if (name === "Relationship") {
      fileNamesByRelationId.set(getAttribute("Id"), basename(getAttribute("Target")));
    } else if (name === "numFmt" && !hasCellStylesStarted) {
      formatCodesById.set(getAttribute("numFmtId"), getAttribute("formatCode"));
    } else if (name === "cellXfs") {
      hasCellStylesStarted = true;
    } else if (name === "xf" && hasCellStylesStarted) {
      styleFormatIds.push(getAttribute("numFmtId"));
    }
  });
  return {
    sheetNames: new Map(
      sheets.map(({ relationId, name }) => [fileNamesByRelationId.get(relationId), name]),
    ),
    paddedWidths: styleFormatIds
      .map((formatId) => formatCodesById.get(formatId))
      .map((formatCode) => (/^00+$/.test(formatCode) ? formatCode.length : 0)),
  };
}

/**
 * Throws as soon as the workbook exceeds a limit. Returns its formula errors and zero-padded numbers
 * as `{ sheetName, rowIndex, columnIndex, isFormulaError, paddedWidth }`.
 */
export async function inspectWorkbook(bytes) {
  const { sheetNames, paddedWidths } = await readMetadata(bytes);
  const corrections = [];
  let filledRowCount = 0;
  let isRowCounted = false;
  let cell;
  await scanArchive(bytes, SHEET_PATH_PATTERN, ({ path, name, getAttribute }) => {
    if (name === "row") {
      isRowCounted = false;
    } else if (name === "c") {
      cell = { address: getAttribute("r"), type: getAttribute("t"), style: getAttribute("s") };
    } else if (name === "v" || name === "is") {
      if (!isRowCounted) filledRowCount += 1;
      isRowCounted = true;
      const position = parseCellAddress(cell.address);
      assertCellWithinLimits(position, filledRowCount);

      const isFormulaError = cell.type === "e";
      const paddedWidth = paddedWidths[cell.style];
      if (isFormulaError || paddedWidth > 0) {
        const sheetName = sheetNames.get(basename(path));
        corrections.push({ sheetName, ...position, isFormulaError, paddedWidth });
      }
    }
  });
  return corrections;
}
