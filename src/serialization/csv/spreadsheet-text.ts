// A spreadsheet that expects another separator also starts a cell after a semicolon, tab or line break.
const FORMULA_PATTERN = /(^|[;\t\r\n])(?=['" ]*[=+\-@＝＋－＠])/g;
const ESCAPED_FORMULA_PATTERN = /(^|[;\t\r\n])'(?=['" ]*[=+\-@＝＋－＠])/g;

const MONTH_SOURCE =
  'jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?';
/** Text that a spreadsheet would convert to a number, date, time or boolean, such as `007` or `1/2`. */
const VALUE_PATTERN = new RegExp(
  `^'*(?:true|false|(?![ +-])(?=.{0,40}\\d)(?:[\\d .,:/%$€£()e+-]|[ap]m|${MONTH_SOURCE}){1,40})$`,
  'i',
);

/** Inserts an apostrophe wherever a spreadsheet would read `text` as anything but text. */
export function escapeSpreadsheetText(text: string): string {
  return VALUE_PATTERN.test(text) ? `'${text}` : text.replace(FORMULA_PATTERN, "$1'");
}

/** The inverse of `escapeSpreadsheetText`. It keeps any apostrophe that the latter would not insert. */
export function unescapeSpreadsheetText(text: string): string {
  if (!text.includes("'")) return text;
  return VALUE_PATTERN.test(text) ? text.slice(1) : text.replace(ESCAPED_FORMULA_PATTERN, '$1');
}
