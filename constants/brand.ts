export const BRAND_MARK_SIZE = 100;

/** The mark: a boxing glove whose cuff is a bookmark. */
export const BRAND_MARK_STROKES = [
  { path: 'M33 45V29C33 15 43 8 57 8C74 8 84 18 84 35C84 49 80 58 74 65', width: 9 },
  { path: 'M35 65C26 59 16 53 16 43C16 33 28 29 33 36', width: 9 },
  { path: 'M35 65H74V93L54.5 82L35 93Z', width: 9 },
] as const;
