export function ImportSettingsRow(): null {
  return null;
}
