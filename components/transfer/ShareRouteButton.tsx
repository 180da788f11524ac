import type { Session } from '@/types/records';

export function ShareRouteButton(_props: { session: Session }): null {
  return null;
}
