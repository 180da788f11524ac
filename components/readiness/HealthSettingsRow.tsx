export function HealthSettingsRow(): null {
  return null;
}
