export function ActiveRunBar(): null {
  return null;
}
