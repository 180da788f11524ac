export function GymSettingsSection(): null {
  return null;
}
