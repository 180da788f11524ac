import type { PanelProps } from '../panel/controls';

export function GymPanel(_props: PanelProps): null {
  return null;
}
