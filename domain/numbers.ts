/** A locale's decimal and grouping marks. */
export interface NumberMarks {
  decimal: string;
  group: string;
}

export type NumberReading = { value: number | null; problem?: never } | { value?: never; problem: string };

const PLAIN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const MAY_BE_GROUPED = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/;
const GROUPED = /^[+-]?\d{1,3}([.,\s'’]\d{3})+([.,]\d+)?$/;
/** A double holds this many decimal digits exactly. */
const MOST_DIGITS = 15;

/** Keypads also give full-width, Arabic and Persian digits and marks. */
const plainDigits = (text: string) =>
  text
    .replace(/[０-９٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[．٫]/, '.')
    .replace(/[−–－]/, '-');

/** Reads a typed number, with a comma or a dot as its decimal mark. Empty text is null. */
export function readNumber(typed: string, { decimal, group }: NumberMarks): NumberReading {
  const text = plainDigits(typed).trim();
  if (text === '') return { value: null };
  if (!PLAIN.test(text) && GROUPED.test(text)) return { problem: 'Leave out the thousands separators.' };
  if (!PLAIN.test(text)) return { problem: `Enter one number, such as 12 or 1${decimal}5.` };
  if (MAY_BE_GROUPED.exec(text)?.[1] === group) {
    const [whole, fraction] = [text.replace(group, ''), text.replace(group, decimal)];
    return { problem: `"${group}" could separate thousands here. Type ${whole} or ${fraction}.` };
  }
  if (text.replace(/\D/g, '').replace(/^0+/, '').length > MOST_DIGITS) {
    return { problem: `A number can have at most ${MOST_DIGITS} digits.` };
  }
  // Adding zero turns -0 into 0.
  return { value: Number(text.replace(',', '.')) + 0 };
}

/** A number without grouping, so that `readNumber` reads it back. */
export function writeNumber(value: number, { decimal }: NumberMarks): string {
  const short = String(value);
  const text = short.includes('e')
    ? value.toLocaleString('en-US', { useGrouping: false, maximumSignificantDigits: MOST_DIGITS })
    : short;
  return text.replace('.', decimal);
}

export function marksOf(locale: string): NumberMarks {
  const marks = new Intl.NumberFormat(locale).format(1111111.1).match(/[.,]/g) ?? [];
  return { decimal: marks.at(-1) ?? '.', group: marks.length > 1 ? marks[0]! : '' };
}
