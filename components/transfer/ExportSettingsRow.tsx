export function ExportSettingsRow(): null {
  return null;
}
