import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestRecipe } from '../../helpers/nutrition';
import { renderApp } from '../../helpers/renderApp';
import { listRecords } from '../../helpers/testRuntime';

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
});
