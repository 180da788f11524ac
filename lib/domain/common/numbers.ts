export interface Range {
  min: number;
  max: number;
}

export function isInRange(value: number, range: Range): boolean {
  return value >= range.min && value <= range.max;
}

export function clampToRange(value: number, range: Range): number {
  return Math.min(range.max, Math.max(range.min, value));
}

export function sumBy<T>(items: readonly T[], getValue: (item: T) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/**
 * Parses an unsigned number typed with a decimal point or comma. Returns null for other text,
 * and for a comma before exactly three digits, which can be a thousands separator.
 */
export function parseDecimal(text: string): number | null {
  const trimmed = text.trim();
  const isDecimal =
    /^(\d+[.,]?\d*|[.,]\d+)$/.test(trimmed) && !/^[1-9]\d{0,2},\d{3}$/.test(trimmed);
  return isDecimal ? Number(trimmed.replace(',', '.')) : null;
}
