import { act, fireEvent, screen } from '@testing-library/react-native';
import { toLocalDate } from '@/lib/domain/common/dates';
import { createTestRecipe } from '../../helpers/nutrition';
import { renderApp } from '../../helpers/renderApp';
import { listRecords } from '../../helpers/testRuntime';

const TWO_DAYS_MS = 2 * 86_400_000;

async function openFoodSearch() {
  const runtime = await renderApp();
  fireEvent.press(screen.getByRole('tab', { name: 'Nutrition' }));
  fireEvent.press(await screen.findByText('Search'));
  await screen.findByLabelText('Log Banana');
  return runtime;
}

describe('one-tap logging with the native components', () => {
  it.each([
    ['water_entry', 'Add 250 ml of water'],
    ['food_entry', 'Log portion of Chicken and rice'],
  ])('saves one %s after a double tap', async (type, name) => {
    const runtime = await renderApp();
    await act(() => runtime.records.saveRecord('batch_recipe', createTestRecipe()));
    fireEvent.press(screen.getByRole('tab', { name: 'Nutrition' }));
    const button = await screen.findByRole('button', { name });

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByRole('button', { name: 'Undo' });
    expect(await listRecords(runtime, type)).toHaveLength(1);
  });

  it('saves both foods when two are tapped in quick succession', async () => {
    const runtime = await openFoodSearch();

    fireEvent.press(screen.getByLabelText('Log Banana'));
    fireEvent.press(screen.getByLabelText('Log Boiled egg'));

    await screen.findByText('Undo');
    expect(await listRecords(runtime, 'food_entry')).toHaveLength(2);
  });

  it('logs to the new day when the search was left open overnight', async () => {
    const runtime = await openFoodSearch();
    const { appHost, clock } = runtime.fakes;
    await act(async () => appHost.controls.setState({ isPhoneLocked: true }));
    clock.advanceTime(new Date(Date.now() + TWO_DAYS_MS).setHours(8) - Date.now());
    await act(async () => appHost.controls.setState({ isPhoneLocked: false }));

    fireEvent.press(screen.getByLabelText('Log Banana'));

    await screen.findByText('Undo');
    expect(await listRecords(runtime, 'food_entry')).toMatchObject([
      { localDate: toLocalDate(clock.now()) },
    ]);
  });
});
