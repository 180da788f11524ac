/** Returns `replacements`, followed by the `items` whose id is not among them. */
export function replaceById<T extends { id: string }>(items: T[], replacements: T[]): T[] {
  const replacedIds = new Set(replacements.map(({ id }) => id));
  return [...replacements, ...items.filter(({ id }) => !replacedIds.has(id))];
}

export function toggleItem<T>(items: T[], item: T): T[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function splitIntoChunks<T>(items: T[], chunkSize: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
