const ANSI_COLOR_PATTERN = /\u001b\[[\d;]*m/g;
// Joiners and direction marks stay, because they change how Persian, Indic and emoji text is displayed.
const INVISIBLE_CHARACTER_PATTERN = /[\u0000-\u0008\u000e-\u001f\u007f\u00ad\ufeff]/g;

/** Composes accents (NFC), removes control characters and collapses whitespace, keeping single line breaks. */
export function normalizeText(text: string): string {
  return text
    .replace(ANSI_COLOR_PATTERN, '')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/\s{2,}|[^\S \n]/g, (whitespace) => (whitespace.includes('\n') ? '\n' : ' '))
    .trim()
    .normalize('NFC');
}
