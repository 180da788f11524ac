import { readCache } from '@/lib/db/gym/cache';
import { readMessages, readNotes, readOverview } from '@/lib/db/gym/views';
import { listWrites } from '@/lib/db/gym/writeQueue';
import { gymCache } from '@/lib/db/schema/gym';
import { toInstant } from '@/lib/domain/common/dates';
import { pullFighter, pullNotes } from '@/lib/sync/gym/pullFighters';
import { pullOlderMessages } from '@/lib/sync/gym/pullMessages';
import { createTestSession } from '../../helpers/records';
import { createTestFakes } from '../../helpers/testFakes';
import {
  createTestBooking,
  createTestGym,
  fetchOverview,
  sendTestMessage,
} from '../../helpers/testGym';
import { openTestRuntime, waitForState } from '../../helpers/testRuntime';
import { setUpTestServer } from '../../helpers/testServer';

const DAY_MS = 86_400_000;
const server = setUpTestServer();

async function openPhone(user, environment = {}) {
  const runtime = await openTestRuntime(
    createTestFakes({ apiUrl: server.apiUrl, fetch, ...environment }),
    user.session,
  );
  const { requestSync } = runtime.syncStore.getState();
  const getOverview = () => runtime.database.read((db) => readOverview(db, user.id));
  await requestSync();
  const [thread] = (await getOverview()).threads;
  return {
    ...runtime,
    thread,
    requestSync,
    getOverview,
    listTexts: async () =>
      (await runtime.database.read((db) => readMessages(db, thread))).messages.map(
        ({ text }) => text,
      ),
    async setOffline(isOffline) {
      runtime.fakes.network.controls.setState({ isOffline });
      await requestSync();
    },
  };
}

async function createGymWithFighter() {
  const gym = await createTestGym(server.apiUrl);
  const fighter = await gym.addFighter();
  const note = {
    id: 'note',
    fighterId: fighter.id,
    text: 'Sharp',
    writtenAt: toInstant(Date.now()),
  };
  return { gym, fighter, note, path: { gymId: gym.id, fighterId: fighter.id } };
}

async function dumpCache({ database }) {
  return JSON.stringify(await database.read((db) => db.select().from(gymCache)));
}

describe('messages', () => {
  it('sends those written offline in order after reconnecting', async () => {
    const { gym, fighter } = await createGymWithFighter();
    const phone = await openPhone(fighter);
    await phone.setOffline(true);
    for (const text of ['One', 'Two', 'Three'])
      await phone.gymWriter.sendMessage(phone.thread, text);

    await phone.setOffline(false);

    expect(await (await openPhone(gym.coach)).listTexts()).toEqual(['Three', 'Two', 'One']);
  });

  it('stores one copy when the response is lost', async () => {
    const { fighter } = await createGymWithFighter();
    let putCount = 0;
    const phone = await openPhone(fighter, {
      async fetch(url, init) {
        const response = await fetch(url, init);
        if (init.method === 'PUT' && ++putCount === 1)
          throw new TypeError('simulated lost response');
        return response;
      },
    });
    await phone.gymWriter.sendMessage(phone.thread, 'Once');
    await waitForState(phone.syncStore, (status) => status.failure);

    await phone.requestSync();

    expect([putCount, await phone.listTexts()]).toEqual([2, ['Once']]);
  });

  it('receives one through the event stream', async () => {
    const { gym, fighter } = await createGymWithFighter();
    const phone = await openPhone(fighter);

    await sendTestMessage(gym.coach, 'Sparring is on');

    const { overview } = await waitForState(
      phone.gymStore,
      (status) => status.overview.threads[0].unreadCount,
    );
    expect(overview.threads[0].lastMessage.text).toBe('Sparring is on');
  });

  it('clears the unread count offline', async () => {
    const { gym, fighter } = await createGymWithFighter();
    await sendTestMessage(gym.coach, 'Sparring is on');
    const phone = await openPhone(fighter);
    await phone.setOffline(true);

    await phone.gymWriter.markThreadRead(phone.thread, 1);

    expect((await phone.getOverview()).threads[0].unreadCount).toBe(0);
  });

  it('appends an older page', async () => {
    const { fighter } = await createGymWithFighter();
    const texts = Array.from({ length: 52 }, (_, index) => `Round ${index}`);
    for (const text of texts) await sendTestMessage(fighter, text);
    const phone = await openPhone(fighter);

    await phone.runGymTask((context) => pullOlderMessages(context, phone.thread));

    expect(await phone.listTexts()).toEqual(texts.reverse());
  });
});

describe('when access ends', () => {
  it('purges every cached trace of a fighter who left', async () => {
    const { gym, fighter, path } = await createGymWithFighter();
    await fighter.pushRecords('session', [createTestSession({ notes: 'Sore ribs' })]);
    await sendTestMessage(fighter, 'Running late');
    const phone = await openPhone(gym.coach);
    await phone.runGymTask((context) => pullFighter(context, path));
    const traces = [fighter.id, 'Alex Grant', 'Sore ribs', 'Running late'];
    for (const trace of traces) expect(await dumpCache(phone)).toContain(trace);

    await gym.removeMember(fighter);
    await phone.requestSync();

    for (const trace of traces) expect(await dumpCache(phone)).not.toContain(trace);
  });

  it('purges a fighter whom the server refuses to open', async () => {
    const { gym, fighter, path } = await createGymWithFighter();
    const phone = await openPhone(gym.coach);
    phone.fakes.appHost.controls.setState({ isPhoneLocked: true });
    await gym.removeMember(fighter);

    await expect(phone.runGymTask((context) => pullFighter(context, path))).rejects.toThrow();

    expect(await dumpCache(phone)).not.toContain(fighter.id);
  });

  it('purges the notes of a specialist who is unassigned', async () => {
    const { gym, fighter, path } = await createGymWithFighter();
    const specialist = await gym.addSpecialist([fighter]);
    const phone = await openPhone(specialist);
    await phone.runGymTask((context) => pullNotes(context, path));

    await gym.assignFighters(specialist, []);
    await phone.requestSync();

    expect(await phone.database.read((db) => readCache(db, 'notes', fighter.id))).toBeNull();
  });

  it('keeps a refused note as not shared, and sends the writes after it', async () => {
    const { gym, fighter, note } = await createGymWithFighter();
    const phone = await openPhone(gym.coach);
    await phone.setOffline(true);
    await phone.gymWriter.saveNote(note);
    await phone.gymWriter.saveBookings([createTestBooking()]);
    await gym.removeMember(fighter);

    await phone.setOffline(false);

    expect(await phone.syncStore.getState().listRejectedWrites()).toMatchObject([
      { type: 'note', payload: note },
    ]);
    expect((await fetchOverview(gym.coach)).current.bookings).toHaveLength(1);
  });
});

describe('after 7 days offline', () => {
  async function reopenRuntimeAfter(durationMs) {
    const { gym, note } = await createGymWithFighter();
    const phone = await openPhone(gym.coach);
    await phone.setOffline(true);
    await phone.gymWriter.saveNote(note);
    await phone.close();
    phone.fakes.clock.advanceTime(durationMs);
    return openTestRuntime(phone.fakes, gym.coach.session);
  }

  it.each([
    [7 * DAY_MS - 3_600_000, false],
    [7 * DAY_MS + 1, true],
  ])('at %i ms the cache is empty: %s', async (durationMs, expected) => {
    expect((await dumpCache(await reopenRuntimeAfter(durationMs))) === '[]').toBe(expected);
  });

  it('keeps unsent writes', async () => {
    const { database } = await reopenRuntimeAfter(30 * DAY_MS);

    expect(await database.read((db) => listWrites(db, 'pending'))).toHaveLength(1);
  });
});

describe('notes', () => {
  it('undoes a synced deletion on a phone whose clock is behind', async () => {
    const { gym, note, path } = await createGymWithFighter();
    const phone = await openPhone(gym.coach);
    const original = { ...note, updatedAt: Date.now() + DAY_MS };
    await phone.gymWriter.saveNote({ ...original, deleted: true });
    await phone.requestSync();

    await phone.gymWriter.saveNote(original);
    await phone.requestSync();

    await phone.runGymTask((context) => pullNotes(context, path));
    expect(await phone.database.read((db) => readNotes(db, gym.id, path.fighterId))).toHaveLength(
      1,
    );
  });
});

describe('the local reminder of a gym booking', () => {
  it('is removed when the coach cancels', async () => {
    const { gym, fighter } = await createGymWithFighter();
    const booking = { fighterIds: [fighter.id], startAt: toInstant(Date.now() + DAY_MS) };
    await gym.saveBooking(booking);
    const phone = await openPhone(fighter);
    const { controls } = phone.fakes.reminderScheduler;
    await phone.reminderStore.getState().requestPermission();
    expect(controls.getState().reminders).toHaveLength(1);

    await gym.saveBooking({ ...booking, status: 'cancelled' });

    expect(await waitForState(controls, ({ reminders }) => reminders.length !== 1)).toMatchObject({
      reminders: [],
    });
  });
});
