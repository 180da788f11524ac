import type { PanelProps } from '../panel/controls';

export function CampPanel(_props: PanelProps): null {
  return null;
}
