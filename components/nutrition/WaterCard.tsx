export function WaterCard(): null {
  return null;
}
