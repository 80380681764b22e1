import type { BrandPalette } from '../brandPalette';

/** The layout that all templates share. A template's stylesheet follows it and sets type and decoration. */
export function createBaseStylesheet({ fill, textOnFill, tint, accent }: BrandPalette): string {
  return `
:root {
  --fill: ${fill}; --text-on-fill: ${textOnFill}; --tint: ${tint}; --accent: ${accent};
  --text: #0f172a; --secondary-text: #475569; --border: #dde3ea; --row-padding: 0px;
  color-scheme: only light;
  -webkit-text-size-adjust: none; text-size-adjust: none;
  -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
* { box-sizing: border-box; margin: 0; }
body {
  background: #fff; color: var(--text); overflow-wrap: anywhere;
  font: 12px/1.45 -apple-system, Roboto, Inter, 'Segoe UI', Arial, sans-serif;
  font-variant-ligatures: none; text-rendering: geometricPrecision;
}
.verbatim { white-space: pre-wrap; }
.strong { font-weight: 600; }
.secondary { color: var(--secondary-text); }
.unbreakable { break-inside: avoid; }
.label {
  color: var(--secondary-text); font-size: 9px; font-weight: 600; letter-spacing: 0.06em;
  text-transform: uppercase; break-after: avoid;
}
h3.label { padding-bottom: 3px; }

header { display: flex; align-items: flex-start; gap: 28px; }
.company { flex: 1; }
.brand { display: flex; flex-wrap: wrap; align-items: center; gap: 8px 12px; }
.brand + .company-details { margin-top: 8px; }
.logo { flex: none; max-width: 170px; max-height: 56px; object-fit: contain; }
.company-name { flex: 1 1 200px; padding-top: 3px; font-size: 19px; font-weight: 700; line-height: 1.2; }
.company-details { font-size: 11px; }
.company + .reference { min-width: min-content; max-width: 40%; text-align: right; }
h1 { font-size: 28px; line-height: 1.1; margin-bottom: 4px; white-space: nowrap; }

.overview { display: flex; gap: 28px; margin-top: 22px; }
.address { flex: 1; }
.dates { display: flex; gap: 48px; white-space: nowrap; }
.address + .dates { flex-direction: column; gap: 8px; text-align: right; }
h2 { margin-top: 20px; font-size: 16px; font-weight: 600; line-height: 1.3; break-after: avoid; }

.line-items { margin-top: 20px; }
h2 + .line-items { margin-top: 8px; }
.columns { display: flex; align-items: baseline; gap: 12px; break-inside: avoid; break-after: avoid; }
.columns:last-child { break-after: auto; }
.column-headings { padding: 7px var(--row-padding); }
.line-item { padding: 7px var(--row-padding); border-bottom: 1px solid var(--border); }
.name { flex: 1; }
.quantity { width: 84px; text-align: right; }
.unit-price, .amount { flex: none; text-align: right; white-space: nowrap; }
.columns .unit-price { min-width: var(--unit-price-width); }
.multiplication-sign { width: 8px; margin: 0 -14px 0 4px; color: var(--secondary-text); }
.columns .amount { min-width: var(--amount-width); }
.description { max-width: 66%; margin-top: 1px; font-size: 11px; }

.summary { display: flex; flex-direction: row-reverse; align-items: flex-start; gap: 36px; padding-top: 10px; }
.totals { flex: none; min-width: 44%; max-width: 72%; }
.total-row { display: flex; justify-content: space-between; align-items: baseline; gap: 24px; padding: 3px var(--row-padding); }
.total { margin: 5px 0; padding-top: 8px; padding-bottom: 8px; font-size: 15px; font-weight: 700; white-space: nowrap; }
.total:last-child { margin-bottom: 0; }
.total ~ .tax, .total ~ .secondTax { color: var(--secondary-text); }
.deposit { font-weight: 600; }
.optional-sum { width: fit-content; min-width: 44%; margin-left: auto; padding: 8px var(--row-padding) 0; break-before: avoid; }

.text-section { margin-top: 16px; }
.text-section p { font-size: 11px; }
.summary .text-section { flex: 1; margin-top: 6px; padding-left: var(--row-padding); }

.acceptance { display: flex; align-items: flex-end; gap: 24px; padding-top: 14px; }
.field { flex: 4; }
.field:last-child { flex: 3; }
.field-value { display: flex; align-items: flex-end; min-height: 40px; margin-bottom: 5px; padding-bottom: 3px; border-bottom: 1px solid #94a3b8; }
.signature { width: 160px; height: 64px; fill: none; stroke: var(--text); stroke-width: 5; stroke-linecap: round; stroke-linejoin: round; }
.footer { margin-top: 16px; font-size: 9.5px; text-align: center; }
`;
}
