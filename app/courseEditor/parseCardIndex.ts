/** The zero of each digit set that a number pad types: Arabic-Indic, Persian, Devanagari and full-width. */
const NATIVE_ZERO_CODES = [0x0660, 0x06f0, 0x0966, 0xff10];

function toAsciiDigit(character: string): string {
  const digit = NATIVE_ZERO_CODES.map((zeroCode) => character.charCodeAt(0) - zeroCode).find(
    (value) => value >= 0 && value <= 9,
  );
  return String(digit ?? character);
}

/** Converts a typed card number, counted from 1, to an index. Returns null unless it is from 1 to `cardCount`. */
export function parseCardIndex(text: string, cardCount: number): number | null {
  const digits = [...text.trim()].map(toAsciiDigit).join('');
  const cardNumber = Number(digits);
  return /^\d+$/.test(digits) && cardNumber >= 1 && cardNumber <= cardCount ? cardNumber - 1 : null;
}
