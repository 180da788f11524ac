import type { PanelProps } from '../panel/controls';

export function RoadworkPanel(_props: PanelProps): null {
  return null;
}
