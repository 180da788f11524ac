const GTIN_LENGTH = 13;

export type BarcodeResult =
  { barcode: string; error?: undefined } | { barcode?: undefined; error: 'format' | 'checkDigit' };

/**
 * Converts an EAN-13, EAN-8, UPC-A or UPC-E code to 13 digits. Without `isUpcE`, 8 digits are
 * UPC-E when they start with 0 and their expansion has a valid check digit.
 */
export function normalizeBarcode(text: string, isUpcE?: boolean): BarcodeResult {
  const digits = text.replace(/[\s-]/g, '');
  if (!/^(\d{8}|\d{12}|0?\d{13})$/.test(digits)) return { error: 'format' };
  const canBeUpcE = digits.length === 8 && (isUpcE ?? digits.startsWith('0'));
  const barcode = (canBeUpcE ? [expandUpcE(digits), digits] : [digits])
    .map((candidate) => candidate.padStart(GTIN_LENGTH, '0').slice(-GTIN_LENGTH))
    .find(hasValidCheckDigit);
  return barcode ? { barcode } : { error: 'checkDigit' };
}

function hasValidCheckDigit(barcode: string): boolean {
  const weightedSum = [...barcode].reduce(
    (total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 1 : 3),
    0,
  );
  return weightedSum % 10 === 0;
}

/** The seventh digit says where the zeros of the UPC-A code were removed. */
function expandUpcE(digits: string): string {
  const mode = Number(digits[6]);
  const checkDigit = digits.slice(7);
  if (mode <= 2) return `${digits.slice(0, 3)}${mode}0000${digits.slice(3, 6)}${checkDigit}`;
  if (mode <= 4)
    return `${digits.slice(0, mode + 1)}00000${digits.slice(mode + 1, 6)}${checkDigit}`;
  return `${digits.slice(0, 6)}0000${mode}${checkDigit}`;
}
