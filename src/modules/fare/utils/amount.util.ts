import { normalizeDigits, toFils } from '../../../shared';

type AmountProblem =
  | 'missing'
  | 'notNumber'
  | 'ambiguous'
  | 'tooManyDecimals'
  | 'notPositive'
  | 'tooLarge';

type ParsedAmount =
  | { fils: number; problem?: undefined }
  | { fils?: undefined; problem: AmountProblem };

/** Reads an amount as a driver types it, in either script. */
export function parseAmount(typedText: string, maxFils: number): ParsedAmount {
  const text = normalizeDigits(typedText).replace(/٫/g, '.').replace(/،/g, ',');
  if (text === '') {
    return { problem: 'missing' };
  }
  // The comma could be a decimal mark or a thousands separator.
  if (/^\d+,\d{3}$/.test(text)) {
    return { problem: 'ambiguous' };
  }
  const decimalText = /^\d{1,3}(,\d{3}\.|٬\d{3}(\.|$))/.test(text)
    ? text.replace(/[,٬]/, '')
    : text.replace(',', '.');
  if (!/^-?(\d+\.?\d*|\.\d+)$/.test(decimalText)) {
    return { problem: 'notNumber' };
  }
  if (/\.\d{3}/.test(decimalText)) {
    return { problem: 'tooManyDecimals' };
  }
  const fils = toFils(decimalText);
  if (fils <= 0) {
    return { problem: 'notPositive' };
  }
  return fils > maxFils ? { problem: 'tooLarge' } : { fils };
}
