/** Leading apostrophes are matched too, so that escaping is reversible for every text. */
const FORMULA_START = /^'*[=+\-@＝＋－＠]/;

/** Prefixes an apostrophe where a spreadsheet would evaluate `value` as a formula. */
export function escapeFormula(value: string): string {
  return FORMULA_START.test(value) ? `'${value}` : value;
}

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}
