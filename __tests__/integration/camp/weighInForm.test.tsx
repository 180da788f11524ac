import { act, fireEvent, screen } from '@testing-library/react-native';

import { KG_PER_LB } from '@/lib/domain/common/weight';

import { createTestWeighIn } from '../../helpers/records';
import { renderApp } from '../../helpers/renderApp';
import { listRecords } from '../../helpers/testRuntime';

async function typeWeight(text, unit) {
  const runtime = await renderApp();
  fireEvent.press(await screen.findByRole('button', { name: 'Weigh in' }));
  fireEvent.press(await screen.findByRole('radio', { name: unit }));
  fireEvent.changeText(screen.getByLabelText('Weight'), text);
  return runtime;
}

function pressSave() {
  return act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));
}

describe('the weigh-in form', () => {
  it('stores 180 lb unrounded after a switch to kg', async () => {
    const runtime = await typeWeight('180', 'lb');

    fireEvent.press(screen.getByRole('radio', { name: 'kg' }));
    await pressSave();

    await screen.findByText('Weighed in at 81.6 kg');
    expect(await listRecords(runtime, 'weigh_in')).toMatchObject([{ kg: 180 * KG_PER_LB }]);
  });

  it('selects the last weight, so that typing replaces it', async () => {
    const { records } = await renderApp();
    await act(() => records.saveRecord('weigh_in', createTestWeighIn({ kg: 68.9 })));

    fireEvent.press(await screen.findByRole('button', { name: 'Weigh in' }));

    expect(await screen.findByDisplayValue('68.9')).toHaveProp('selection', { start: 0, end: 4 });
  });

  it('rejects 664 kg with the range', async () => {
    await typeWeight('664', 'kg');

    await pressSave();

    expect(await screen.findByText('Enter a weight from 25.0 kg to 250.0 kg.')).toBeOnTheScreen();
  });
});
