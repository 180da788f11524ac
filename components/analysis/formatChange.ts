/** Formats a difference with its sign, using the typographic minus. */
export function formatChange(change: number): string {
  if (change === 0) return '0';
  return change > 0 ? `+${change}` : `−${-change}`;
}
