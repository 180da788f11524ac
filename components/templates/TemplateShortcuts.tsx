export function TemplateShortcuts(_props: { onClose: () => void }): null {
  return null;
}
