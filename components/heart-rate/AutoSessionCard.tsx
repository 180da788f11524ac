export function AutoSessionCard(): null {
  return null;
}
