import type { CurrentGym, Member } from '@/types/gym';
import type { Profile } from '@/types/records';

export const JOIN_CODE_LENGTH = 6;
export const INVITATION_CODE_LENGTH = 10;

export function normalizeCode(text: string): string {
  return text.replace(/[\s-]/g, '').toUpperCase();
}

/** Roles belong to the membership. Without one, the first-run role lets a coach start a gym. */
export function getGymRole(
  current: CurrentGym | null,
  profileRole: Profile['role'],
): Member['role'] {
  return current?.membership.role ?? profileRole;
}

export function listFighters(current: CurrentGym | null): Member[] {
  return current?.members.filter((member) => member.role === 'fighter') ?? [];
}

export function listAssignedFighters(current: CurrentGym | null, specialistId: string): Member[] {
  return listFighters(current).filter((fighter) => fighter.specialistIds.includes(specialistId));
}

export type MemberAction = 'assign' | 'transfer' | 'remove';

/** Lists the actions to offer `coach` for `member`. The server enforces them. */
export function listMemberActions(coach: Member, member: Member): MemberAction[] {
  if (member.role === 'fighter') return ['remove'];
  if (member.role === 'specialist') return coach.isOwner ? ['assign', 'remove'] : ['assign'];
  return coach.isOwner && !member.isOwner ? ['transfer', 'remove'] : [];
}

/** Reports whether `name` contains every word of `searchText`, ignoring case, accents and apostrophes. */
export function matchesName(name: string, searchText: string): boolean {
  const normalizedName = normalizeName(name);
  return normalizeName(searchText)
    .split(/\s+/)
    .every((word) => normalizedName.includes(word));
}

function normalizeName(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}
