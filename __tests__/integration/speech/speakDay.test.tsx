import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../helpers/renderApp';
import { listRecords } from '../../helpers/testRuntime';

async function reviewDay() {
  const runtime = await renderApp({ tier: 'undisputed' });
  fireEvent.press(screen.getByRole('button', { name: 'Log' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Speak' }));
  fireEvent.changeText(
    await screen.findByLabelText('Your day in words'),
    'ran 5k, a banana, weighed 70',
  );
  fireEvent.press(screen.getByRole('button', { name: 'Add to the list' }));
  return { runtime, saveButton: await screen.findByRole('button', { name: 'Save 3 items' }) };
}

function countRecords(runtime) {
  return Promise.all(
    ['session', 'food_entry', 'weigh_in'].map(
      async (type) => (await listRecords(runtime, type)).length,
    ),
  );
}

describe('saving a spoken day', () => {
  it('saves once after a double tap', async () => {
    const { runtime, saveButton } = await reviewDay();

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await screen.findByText('3 items saved');
    expect(await countRecords(runtime)).toEqual([1, 1, 1]);
  });
});
