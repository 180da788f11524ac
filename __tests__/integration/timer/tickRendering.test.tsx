import { act, fireEvent, screen } from '@testing-library/react-native';
import { MeasuredArea } from '@/components/timer/running/MeasuredArea';
import { AppText } from '@/components/ui/text/AppText';
import { TEST_NOW_MS } from '../../helpers/records';
import { renderApp } from '../../helpers/renderApp';
import { createTestFakes } from '../../helpers/testFakes';

jest.mock('@/components/ui/text/AppText', () => ({
  AppText: jest.fn(jest.requireActual('@/components/ui/text/AppText').AppText),
}));

async function openRunningTimer() {
  const fakes = createTestFakes();
  jest.spyOn(fakes.clock, 'now').mockReturnValue(TEST_NOW_MS);
  const runtime = await renderApp({ fakes });
  fireEvent.press(await screen.findByRole('button', { name: 'Start 3 × 3:00' }));
  await screen.findByRole('button', { name: 'Skip' });
  await act(runtime.timerStore.getState().skipPhase);
  return runtime;
}

/** Returns every text in the app that one tick renders. */
function listTickTexts({ fakes, timerStore }) {
  fireEvent(screen.UNSAFE_getByType(MeasuredArea).children[0], 'layout', {
    nativeEvent: { layout: { width: 300, height: 300 } },
  });
  AppText.mockClear();
  fakes.clock.now.mockReturnValue(TEST_NOW_MS + 1000);
  act(timerStore.getState().processTick);
  return AppText.mock.calls.map(([props]) => props.children);
}

describe('a tick', () => {
  it('renders only the clocks in portrait', async () => {
    const runtime = await openRunningTimer();

    expect(listTickTexts(runtime)).toEqual(['10:59 left in total', '2:59']);
  });

  it('renders only the clock in landscape', async () => {
    const runtime = await openRunningTimer();
    fireEvent.press(screen.getByRole('button', { name: 'Full screen' }));

    expect(listTickTexts(runtime)).toEqual(['2:59']);
  });
});
