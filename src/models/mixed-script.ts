// Arabic script among left-to-right text.

export type ScriptRun = { text: string; isArabic: boolean };

const ARABIC_RUN = /([\u0621-\u0670]+(?: [\u0621-\u0670]+)*)/;
const RIGHT_TO_LEFT_ISOLATE = '\u2067';
const END_ISOLATE = '\u2069';

export function inArabicDigits(number: number): string {
  return String(number).replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'.charAt(Number(digit)));
}

/** Isolates each Arabic run, so that the brackets and commas around it keep their side. */
export function scriptRuns(sentence: string): ScriptRun[] {
  return sentence.split(ARABIC_RUN).map((text, index) => {
    const isArabic = index % 2 === 1;
    return { text: isArabic ? `${RIGHT_TO_LEFT_ISOLATE}${text}${END_ISOLATE}` : text, isArabic };
  });
}
