export function CampScreen(): null {
  return null;
}
