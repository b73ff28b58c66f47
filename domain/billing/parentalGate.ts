/** A number pad produces the digits of the device's locale: Latin, Arabic-Indic, Persian or Devanagari. */
const DIGITS = '0123456789' + '٠١٢٣٤٥٦٧٨٩' + '۰۱۲۳۴۵۶۷۸۹' + '०१२३४५६७८९';

interface GateQuestion {
  readonly firstFactor: number;
  readonly secondFactor: number;
}

/** A multiplication beyond the tables that children memorize. `getRandom` returns a value in [0, 1). */
export function createGateQuestion(getRandom: () => number): GateQuestion {
  return {
    firstFactor: 13 + Math.floor(getRandom() * 7),
    secondFactor: 4 + Math.floor(getRandom() * 6),
  };
}

export function isCorrectGateAnswer({ firstFactor, secondFactor }: GateQuestion, answer: string): boolean {
  const digitValues = [...answer.trim()].map((character) => DIGITS.indexOf(character) % 10);
  return digitValues.join('') === String(firstFactor * secondFactor);
}
