import { lightColors as colors } from "../../Config/theme";

export const HTML_REPORT_STYLES = `
@page { margin: 14mm 12mm; @bottom-right { content: counter(page) " / " counter(pages);
    font: 9px system-ui, sans-serif; color: ${colors.secondary}; } }
* { box-sizing: border-box; }
body { max-width: 960px; margin: 0 auto; padding: 24px 16px; background: ${colors.card};
    color: ${colors.text}; font: 14px/1.45 system-ui, -apple-system, "Segoe UI", sans-serif; }
header { padding-bottom: 12px; border-bottom: 3px solid ${colors.headerStart}; }
h1 { margin: 0; color: ${colors.headerStart}; font-size: 1.9em; }
h2 { margin: 24px 0 6px; font-size: 1.15em; break-after: avoid; }
p { margin: 2px 0; }
small, dt, footer, .muted { color: ${colors.secondary}; }
small { display: block; font-size: 0.87em; white-space: pre-line; }
.range { font-size: 1.15em; font-weight: 600; }
dl { display: flex; flex-wrap: wrap; gap: 10px; margin: 16px 0 0; }
dl div { flex: 1 1 20%; padding: 10px 14px; border: 1px solid ${colors.divider}; border-radius: 10px; }
dd { margin: 0; font-size: 1.45em; font-weight: 700; white-space: nowrap; }
.warning { margin-top: 12px; padding: 8px 14px; border: 1px solid ${colors.warning};
    border-radius: 10px; background: ${colors.warningTint}; }
.columns { display: flex; flex-wrap: wrap; column-gap: 32px; }
.columns section { flex: 2 1 240px; }
.columns section + section { flex: 3 1 360px; }
section { overflow-x: auto; }
table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
tr { break-inside: avoid; }
th, td { padding: 5px 0 5px 12px; border-bottom: 1px solid ${colors.divider}; text-align: right;
    vertical-align: top; white-space: nowrap; }
th { border-bottom-color: ${colors.secondary}; color: ${colors.secondary}; font-size: 0.87em; }
th:first-child, td:first-child { padding-left: 0; text-align: left; }
.statement td:first-child, .records tr > :nth-child(2) { min-width: 140px; text-align: left;
    white-space: normal; overflow-wrap: anywhere; }
.part td { color: ${colors.secondary}; }
.part td:first-child { padding-left: 14px; }
.total td { border-top: 2px solid ${colors.text}; border-bottom: 0; font-weight: 700; }
.profit { color: ${colors.profit}; }
.loss { color: ${colors.loss}; }
footer { margin-top: 20px; font-size: 0.87em; }
@media print { body { max-width: none; padding: 0; font-size: 11px; } section { overflow: visible; } }
`;
