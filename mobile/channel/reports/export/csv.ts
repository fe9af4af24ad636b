import { unparse } from 'papaparse';

export type CsvRow = (string | number)[];

/** Without it Excel reads the file in a local encoding and garbles accents. */
const BYTE_ORDER_MARK = '\uFEFF';

// Papa's own pattern lets a formula through if the text has a second line.
const FORMULA_START = /^[=+\-@\t\r]/;

/** Text that a spreadsheet would run as a formula is marked as text. Numbers stay numbers. */
export const toCsv = (rows: CsvRow[]) =>
  BYTE_ORDER_MARK + unparse(rows, { escapeFormulae: FORMULA_START });
