/** A4 in points. */
export const REPORT_PAGE = { widthPt: 595, heightPt: 842, marginPt: 36 };

/** Uses only tables, floats and inline blocks where content can span pages: WebKit cuts flex boxes. */
export const REPORT_CSS = `
@page {
  size: A4; margin: ${REPORT_PAGE.marginPt}pt;
  @bottom-right { content: counter(page) " / " counter(pages); color: #526077; font: 7.5pt sans-serif; }
}
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  margin: 0 1pt; color: #0F172A; -webkit-text-size-adjust: none; overflow-wrap: anywhere;
  font: 9.5pt/1.4 Inter, -apple-system, Roboto, Helvetica, Arial, sans-serif;
}
table { width: 100%; border-collapse: collapse; font: inherit; }
th, td { padding: 0; text-align: left; vertical-align: top; }
h1, h2, p, figure { margin: 0; }
.sheet { table-layout: fixed; }
.sheet + .sheet { page-break-before: always; }
.muted { color: #526077; }
.label { color: #526077; font-size: 7.5pt; font-weight: 500; }
.text { white-space: pre-wrap; }

header { margin-bottom: 10pt; padding-bottom: 7pt; border-bottom: 1.5pt solid #15803D; }
header .project { color: #15803D; font-weight: 600; }
header time { float: right; margin-left: 12pt; color: #526077; }
h1 { margin-top: 2pt; font-size: 18pt; font-weight: 700; line-height: 1.2; }
h1 span { margin-left: 4pt; font-size: 14pt; font-weight: 400; }
h2 {
  padding: 11pt 0 3pt; margin-bottom: 5pt; border-bottom: 0.5pt solid #CBD5E1;
  color: #526077; font-size: 8pt; font-weight: 700; letter-spacing: 0.6pt;
  text-transform: uppercase; page-break-after: avoid;
}

.position { padding: 7pt 10pt; border-radius: 6pt; background: #F1F5F9; }
.position strong { display: block; font-size: 11pt; font-weight: 600; white-space: nowrap; }
.position table + p { margin-top: 3pt; }
.age { margin-top: 6pt; padding: 7pt 10pt; border-radius: 6pt; }
.age strong { font-size: 12pt; }
.age .range { float: right; margin-left: 12pt; font-size: 11pt; font-weight: 600; }
.age p { font-size: 8pt; }

.fields th { width: 76pt; padding: 1.5pt 10pt 1.5pt 0; color: #526077; font-weight: 500; }
.fields td { padding: 1.5pt 0; }
.net { float: right; width: 33%; padding-top: 11pt; text-align: center; page-break-inside: avoid; }
.net svg { width: 100%; height: auto; }
.beside-net { width: 64%; }
.below-net { clear: both; }
.measurements { margin-bottom: 4pt; font-size: 9pt; }
.measurements tr { page-break-inside: avoid; }
.measurements th, .measurements td { padding: 2pt 8pt 2pt 0; white-space: nowrap; }
.measurements td { border-top: 0.5pt solid #E2E8F0; }
.measurements .attitude { font-weight: 600; font-variant-numeric: tabular-nums; }
.measurements .remarks { width: 100%; padding-right: 0; color: #526077; white-space: normal; }
.measurements svg { width: 8pt; height: 8pt; margin-right: 4pt; vertical-align: -0.5pt; }

.photos { orphans: 1; widows: 1; }
.photos figure {
  display: inline-block; width: 32.6%; margin: 2pt 1% 2pt 0; vertical-align: top;
  page-break-inside: avoid;
}
.photos figure:nth-child(3n) { margin-right: 0; }
.photos .frame { height: 127pt; overflow: hidden; border-radius: 4pt; background: #F1F5F9; }
.photos .frame p { padding-top: 54pt; text-align: center; }
.photos svg { display: block; width: 100%; height: 100%; }
.photos figcaption { margin-top: 2pt; font-size: 8pt; }
`;
