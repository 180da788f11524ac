export function StrapSettingsRow(): null {
  return null;
}
