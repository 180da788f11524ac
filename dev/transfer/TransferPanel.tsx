import type { PanelProps } from '../panel/controls';

export function TransferPanel(_props: PanelProps): null {
  return null;
}
