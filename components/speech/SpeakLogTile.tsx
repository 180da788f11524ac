export function SpeakLogTile(_props: { onClose: () => void }): null {
  return null;
}
