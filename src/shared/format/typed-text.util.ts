const INVISIBLE_CHARACTERS =
  /[\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;

/** Returns trimmed `text` with ASCII digits and without direction marks. */
export function normalizeDigits(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, digit =>
      String(digit.charCodeAt(0) % 16),
    )
    .trim();
}

/** Returns null unless `text` is a whole number. */
export function parseInteger(text: string): number | null {
  const digits = normalizeDigits(text);
  return /^\d+$/.test(digits) ? Number(digits) : null;
}

/** The key that the server groups dues by: equal for `ac-102`, `AC 102` and `AC-١٠٢`. */
export function buildAccountKey(accountRef: string): string {
  return normalizeDigits(accountRef.normalize('NFKC'))
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** The direction of the first letter of `text`, or null when it has no letter. */
export function detectDirection(text: string): 'ltr' | 'rtl' | null {
  const letter = /\p{L}/u.exec(text)?.[0];
  if (letter === undefined) {
    return null;
  }
  return /[\u0590-\u08FF\uFB1D-\uFEFC]/.test(letter) ? 'rtl' : 'ltr';
}
