type NumberReading =
  | { kind: 'empty' }
  | { kind: 'number'; value: number }
  | { kind: 'unreadable' }
  /** "1,234" is a thousand-odd to some skippers and one-and-a-bit to others. */
  | { kind: 'ambiguous'; small: number; large: number };

const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = /^(\d{1,3}([ .,'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const EITHER = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Reads a number as people type it: "5,5", " 5 ", "1 234,50", "1,234.50". */
export function readNumber(typed: string): NumberReading {
  const text = typed.normalize('NFKC').trim().replace(/\s+/g, ' ');
  if (text === '') return { kind: 'empty' };
  const sign = /^[-−–]/.test(text) ? -1 : 1;
  const digits = text.replace(/^[-−–+] ?/, '');
  if (!/\d/.test(digits)) return { kind: 'unreadable' };

  const valueOf = (whole = '', fraction = '') =>
    sign * Number(`0${whole.replace(/\D/g, '')}.${fraction}`) + 0;
  const plain = PLAIN.exec(digits);
  if (plain) {
    const value = valueOf(plain[1], plain[2]);
    return EITHER.test(digits)
      ? { kind: 'ambiguous', small: value, large: valueOf(digits) }
      : { kind: 'number', value };
  }
  const grouped = GROUPED.exec(digits);
  return grouped ? { kind: 'number', value: valueOf(grouped[1], grouped[3]) } : { kind: 'unreadable' };
}
