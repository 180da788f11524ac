import { act, fireEvent, screen } from '@testing-library/react-native';
import { writeCache } from '@/lib/db/gym/cache';
import { listWrites } from '@/lib/db/gym/writeQueue';
import { TEST_USER_ID } from '../../helpers/records';
import { renderApp } from '../../helpers/renderApp';
import { createSquadFighter } from '../../helpers/testGym';

const COACH = { gymId: 'gym', userId: TEST_USER_ID, name: 'Pat Lynch', role: 'coach' };
const FIGHTER = { gymId: 'gym', userId: 'jo', name: 'Jo Marsh', role: 'fighter' };
const OVERVIEW = {
  current: {
    gym: { id: 'gym', name: 'Lock Lane ABC', timeZone: 'Europe/London' },
    membership: COACH,
    members: [COACH, FIGHTER],
    bookings: [],
  },
  threads: [
    {
      id: 'thread',
      gymId: 'gym',
      fighterId: 'jo',
      fighterName: 'Jo Marsh',
      specialistName: null,
      readerNames: ['Jo Marsh'],
      canWrite: true,
      unreadCount: 0,
    },
  ],
};

async function renderCachedGym() {
  const runtime = await renderApp();
  await act(() =>
    runtime.database.write(async (db) => {
      await writeCache(db, 'overview', TEST_USER_ID, OVERVIEW, Date.now());
      await writeCache(
        db,
        'squad',
        'gym',
        [createSquadFighter({ id: 'jo', name: 'Jo Marsh' })],
        Date.now(),
      );
    }),
  );
  return runtime;
}

async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

describe('coaching offline with the native components', () => {
  it('books once after a double tap on Save', async () => {
    const { database } = await renderCachedGym();
    await pressControl('New booking');
    await pressControl('Jo Marsh', 'checkbox');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    await screen.findByText('Session booked');
    expect(await database.read((db) => listWrites(db, 'pending'))).toMatchObject([
      { payload: { fighterIds: ['jo'] } },
    ]);
  });

  it('keeps a typed message when it cannot be saved', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const { fakes } = await renderCachedGym();
    await pressControl(/Jo Marsh/);
    await pressControl('Message Jo Marsh');
    fireEvent.changeText(await screen.findByLabelText('Write a message'), 'Bring the 16s');
    fakes.databaseFiles.controls.setState({ isDiskFull: true });

    await pressControl('Send');

    await screen.findByText(/free space/);
    expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('Bring the 16s');
  });
});
