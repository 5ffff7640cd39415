const ROMAN = Object.entries({
  m: 1000,
  cm: 900,
  d: 500,
  cd: 400,
  c: 100,
  xc: 90,
  l: 50,
  xl: 40,
  x: 10,
  ix: 9,
  v: 5,
  iv: 4,
  i: 1,
});
const LARGEST_ROMAN = 3999;

function roman(value: number): string {
  const [sign, worth = 0] = ROMAN.find(([, least]) => least <= value) ?? [];
  return sign ? sign + roman(value - worth) : '';
}

const letters = (value: number): string =>
  value > 0
    ? letters(Math.floor((value - 1) / 26)) + String.fromCharCode(97 + ((value - 1) % 26))
    : '';

/** A list item's number as a browser shows it for the list's `type`: 2, b, B, ii or II. */
export function numeral(value: number, type: unknown): string {
  const isRoman = (type === 'i' || type === 'I') && value <= LARGEST_ROMAN;
  const text = isRoman ? roman(value) : type === 'a' || type === 'A' ? letters(value) : '';
  return (type === 'A' || type === 'I' ? text.toUpperCase() : text) || String(value);
}
