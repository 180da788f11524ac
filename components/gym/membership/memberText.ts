import { getText } from '@/i18n/getText';
import type { Member } from '@/types/gym';

export function getRoleText({
  role,
  specialty,
  isOwner,
}: Pick<Member, 'role' | 'specialty'> & { isOwner?: boolean }): string {
  if (isOwner) return getText('gym.roles.owner');
  return getText(`gym.roles.${specialty ?? (role === 'coach' ? 'coach' : 'fighter')}`);
}
