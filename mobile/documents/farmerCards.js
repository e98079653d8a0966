import { colors } from "../theme";
import { buildQrCode } from "../utils/qrCode";
import { markup, renderDocument } from "./html";

const STYLES = markup`
  .card { display: inline-flex; align-items: center; box-sizing: border-box; width: 86mm; min-height: 48mm;
    margin: 1mm; padding: 2mm; border: 0.5pt dashed ${colors.secondary}; vertical-align: top;
    overflow-wrap: anywhere; break-inside: avoid; }
  svg { flex: none; width: 36mm; }
  h1 { font-size: 22pt; }`;

export function renderFarmerCards(farmers, siteName, organisation) {
  const cards = farmers.map(({ code, name }) => {
    const { viewBox, path } = buildQrCode(code);
    return markup`<div class="card">
      <svg viewBox="${viewBox}" shape-rendering="crispEdges"><path d="${path}"/></svg>
      <div><h1>${code}</h1><p><b>${name}</b></p><p><small>${siteName}<br>${organisation.name}</small></p></div>
    </div>`;
  });
  return renderDocument(organisation.default_language, STYLES, cards);
}
