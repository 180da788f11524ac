import { sumBy } from '../common/numbers';

export interface Macros {
  kcal: number;
  proteinG: number;
  carbG: number;
  fatG: number;
}

export const MACRO_NAMES = ['proteinG', 'carbG', 'fatG'] as const;
export type MacroName = (typeof MACRO_NAMES)[number];

export const ZERO_MACROS: Macros = { kcal: 0, proteinG: 0, carbG: 0, fatG: 0 };

export const KCAL_PER_GRAM: Record<MacroName, number> = { proteinG: 4, carbG: 4, fatG: 9 };

export function mapMacros<T>(getValue: (field: keyof Macros) => T): Record<keyof Macros, T> {
  return {
    kcal: getValue('kcal'),
    proteinG: getValue('proteinG'),
    carbG: getValue('carbG'),
    fatG: getValue('fatG'),
  };
}

export function scaleMacros(macros: Macros, factor: number): Macros {
  return mapMacros((field) => macros[field] * factor);
}

export function sumMacros(items: readonly Macros[]): Macros {
  return mapMacros((field) => sumBy(items, (item) => item[field]));
}

export function calculateKcal(grams: Record<MacroName, number>): number {
  return sumBy(MACRO_NAMES, (name) => grams[name] * KCAL_PER_GRAM[name]);
}
