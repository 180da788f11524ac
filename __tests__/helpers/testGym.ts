import { fetchEmails } from '@/dev/account/devServer';
import { readBody } from '@/lib/api/client';
import { addLocalDays } from '@/lib/domain/common/dates';
import { buildBooking } from '@/lib/domain/gym/bookings';
import { createTestUser } from './testUser';

export function createTestBooking(fields = {}) {
  return buildBooking({
    id: 'booking',
    coachId: 'coach',
    type: 'sparring',
    startAt: '2027-01-12T18:30:00.000Z',
    ...fields,
  });
}

/** Returns a 12-week camp for 66 kg, with the weigh-in on `fightDate`. */
export function createSquadCamp(fightDate) {
  return {
    id: 'camp',
    startDate: addLocalDays(fightDate, -84),
    weighInDate: fightDate,
    fightDate,
    targetKg: 66,
    startKg: 72,
    phases: [],
    officialKg: null,
    result: null,
  };
}

export function createSquadFighter(fields) {
  return {
    name: 'Alex',
    joinedAt: '2026-06-01T12:00:00Z',
    syncedAt: '2027-01-11T20:00:00Z',
    lastSession: { type: 'bag', localDate: '2027-01-11' },
    latestWeighIn: null,
    latestReadiness: null,
    camps: [],
    ...fields,
  };
}

export function fetchOverview(user) {
  return readBody(user.api.GET('/me/gym'));
}

/** Sends `text` to the first thread of `sender`. */
export async function sendTestMessage(sender, text) {
  const [{ gymId, id: threadId }] = (await fetchOverview(sender)).threads;
  await sender.api.PUT(`/gyms/${gymId}/threads/${threadId}/messages/${crypto.randomUUID()}`, {
    body: { text },
  });
}

/** Creates a coach and their gym on a dev server. The result adds to the gym through the API. */
export async function createTestGym(apiUrl) {
  const createUser = (name, role) => createTestUser(apiUrl, { profile: { name, role } });
  const coach = await createUser('Pat Lynch', 'coach');
  const { id, joinCode } = await readBody(
    coach.api.POST('/gyms', { body: { name: 'Lock Lane ABC', timeZone: 'Europe/London' } }),
  );
  const path = `/gyms/${id}`;

  async function inviteSpecialist(email, specialty = 'strength') {
    await coach.api.POST(`${path}/invitations`, { body: { email, role: 'specialist', specialty } });
    const [message] = await fetchEmails(apiUrl, email);
    return /invitationCode=(\w+)/.exec(message.parts['text/plain'])[1];
  }

  function assignFighters(specialist, fighters) {
    return coach.api.PUT(`${path}/specialists/${specialist.id}/fighters`, {
      body: { fighterIds: fighters.map((fighter) => fighter.id) },
    });
  }

  return {
    id,
    joinCode,
    coach,
    inviteSpecialist,
    assignFighters,
    async addFighter(name = 'Alex Grant') {
      const fighter = await createUser(name, 'fighter');
      await fighter.api.POST('/gyms/join', { body: { joinCode } });
      return fighter;
    },
    async addSpecialist(fighters = []) {
      const specialist = await createUser('Robin Hale', 'coach');
      await specialist.api.POST('/invitations/accept', {
        body: { invitationCode: await inviteSpecialist(specialist.email) },
      });
      await assignFighters(specialist, fighters);
      return specialist;
    },
    removeMember: (member) => coach.api.DELETE(`${path}/members/${member.id}`),
    saveBooking: (fields) =>
      coach.api.PUT(`${path}/bookings/booking`, {
        body: createTestBooking({ updatedAt: Date.now(), ...fields }),
      }),
  };
}
