import type { WeighIn } from '@/types/records';

export function WeighInRow(_props: { weighIn: WeighIn }): null {
  return null;
}
