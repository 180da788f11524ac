/** Records an error that has no caller to handle it. */
export function logError(error: unknown): void {
  console.error(error);
}
