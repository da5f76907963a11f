// A spreadsheet runs a cell that starts with one of these signs, unless an apostrophe comes first.
// Apostrophes that are already there get one more, so that reading takes away exactly what writing added.
const formula = /^'*[=+\-@\t\r＝＋－＠]/;

export function guardCell(text: string): string {
  return formula.test(text) ? `'${text}` : text;
}

export function unguardCell(text: string): string {
  return text.startsWith("'") && formula.test(text) ? text.slice(1) : text;
}
