export function BookedTodayCard(): null {
  return null;
}
