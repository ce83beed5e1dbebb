import Papa from "papaparse";
import {
  MEASUREMENT_COLUMN_NAMES,
  STATION_COLUMN_NAMES,
  formatPlainNumber,
  getMeasurementAttributes,
  getStationAttributes,
  type Attributes,
  type AttributeValue,
} from "./attributes";
import type { ExportDocument } from "./exportDocument";

/** "semicolon" also writes decimal commas, as French and German spreadsheets expect. */
export type CsvDialect = "comma" | "semicolon";

/** Without a byte order mark, Excel reads UTF-8 as Windows-1252 and corrupts accents. */
const BYTE_ORDER_MARK = "\uFEFF";
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

// The measurement follows the station's identity and position, ahead of its long descriptions.
const LEADING_COLUMN_COUNT = STATION_COLUMN_NAMES.indexOf("address");
const COLUMN_NAMES = [
  ...STATION_COLUMN_NAMES.slice(0, LEADING_COLUMN_COUNT),
  ...MEASUREMENT_COLUMN_NAMES,
  ...STATION_COLUMN_NAMES.slice(LEADING_COLUMN_COUNT),
];

// Papa's `escapeFormulae` cannot be used: it would take the decimal-comma "-90,7" for a formula.
function formatCell(value: AttributeValue, dialect: CsvDialect): string {
  if (typeof value === "number") {
    const text = formatPlainNumber(value);
    return dialect === "semicolon" ? text.replace(".", ",") : text;
  }
  const text = String(value ?? "");
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

function formatRows(rows: AttributeValue[][], dialect: CsvDialect): string {
  const text = Papa.unparse(
    rows.map((row) => row.map((value) => formatCell(value, dialect))),
    {
      delimiter: dialect === "semicolon" ? ";" : ",",
      // A spreadsheet set to the other delimiter must not split a cell and expose a formula.
      quotes: (cell: string) => /[;\t]|,\D/.test(cell),
    },
  );
  return `${text}\r\n`;
}

/** Yields one row per measurement, and one row for a station that has none. */
export function* generateCsv(
  { projectName, aggregates }: ExportDocument,
  dialect: CsvDialect,
): Generator<string> {
  yield BYTE_ORDER_MARK + formatRows([COLUMN_NAMES], dialect);
  for (const aggregate of aggregates) {
    const stationAttributes = getStationAttributes(projectName, aggregate);
    const measurementRows = aggregate.measurements.map((measurement) =>
      getMeasurementAttributes(measurement, aggregate),
    );
    const rows = (measurementRows.length > 0 ? measurementRows : [{}]).map(
      (attributes: Attributes) =>
        COLUMN_NAMES.map((name) => attributes[name] ?? stationAttributes[name] ?? null),
    );
    yield formatRows(rows, dialect);
  }
}
