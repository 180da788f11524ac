export function WeighInLogTile(_props: { onClose: () => void }): null {
  return null;
}
