import { colors } from "../theme";

const ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function renderValue(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(renderValue).join("");
  return String(value || "").replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/** A template tag that escapes every value, except the results of other `markup` templates. */
export function markup(strings, ...values) {
  return new Markup(strings.map((text, index) => text + renderValue(values[index])).join(""));
}

export function renderRow(cells, className) {
  return markup`<tr class="${className}">${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`;
}

/** The header repeats on every printed page. */
export function renderTable(headers, rows, className) {
  return markup`<table class="${className}"><thead>${renderRow(headers)}</thead><tbody>${rows.map((cells) => renderRow(cells))}</tbody></table>`;
}

const BASE_STYLES = markup`
  @page { margin: 12mm; }
  body { margin: 0; font: 11pt/1.4 sans-serif; color: ${colors.text}; }
  h1 { margin: 0; font-size: 15pt; color: ${colors.primaryDark}; }
  p { margin: 2pt 0; }
  section + section { break-before: page; page-break-before: always; }
  table { width: 100%; margin-top: 8pt; border-collapse: collapse; font-size: 10pt; }
  thead { font-weight: bold; }
  tr { break-inside: avoid; }
  td { padding: 1.5pt 4pt; border-bottom: 0.5pt solid ${colors.secondary}; overflow-wrap: anywhere; }
  .total { font-size: 13pt; font-weight: bold; }`;

/** Returns a complete HTML document as a string. */
export function renderDocument(language, styles, body) {
  return markup`<!DOCTYPE html><html lang="${language}"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><style>${BASE_STYLES}${styles}</style></head><body>${body}</body></html>`
    .text;
}
