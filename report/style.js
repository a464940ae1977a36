import { markup } from "./markup.js";

// Black on white, with weight and rules in place of colour, so that it prints the same.
export const STYLE = markup`
* { box-sizing: border-box; }
body { margin: 0 auto; padding: 16px; max-width: 760px; background: #fff; color: #111; overflow-wrap: break-word;
	font: 15px/1.4 -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif; }
h1 { margin: 0 0 12px; font-size: 24px; letter-spacing: -0.4px; }
h2 { margin: 24px 0 8px; padding-bottom: 4px; border-bottom: 2px solid #111; font-size: 17px; }
h3 { margin: 16px 0 4px; font-size: 15px; }
h2, h3, .module { break-after: avoid; }
p, ul { margin: 6px 0; }
ul { padding-left: 20px; }
a { color: inherit; font-weight: 700; white-space: nowrap; }
small { display: block; color: #444; font-size: 13px; font-weight: 400; }
table { table-layout: fixed; width: 100%; border-collapse: collapse; }
tr, .box { break-inside: avoid; }
th, td { padding: 6px 8px 6px 0; border-bottom: 1px solid #bbb; text-align: left; vertical-align: top; }
thead th { font-size: 11px; letter-spacing: 0.6px; text-transform: uppercase; white-space: nowrap; }
.facts th { width: 34%; color: #444; font-weight: 400; }
.values .facts th { width: 64%; }
.codes thead th + th { width: 24%; }
.codes td + td { font-size: 13px; overflow-wrap: normal; }
.module th { padding-top: 14px; border-bottom: 1px solid #111; }
.box { margin: 10px 0; padding: 10px 12px; border: 2px solid #111; border-radius: 8px; }
.notes { white-space: pre-wrap; }
footer { margin-top: 24px; color: #444; font-size: 13px; }
@page { margin: 16mm; }
@media print { body { padding: 0; max-width: none; font-size: 11pt; } a { text-decoration: none; } }
`;
