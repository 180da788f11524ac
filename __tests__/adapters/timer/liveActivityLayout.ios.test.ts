import { runInNewContext } from 'node:vm';
import { renderLiveActivity } from '@/lib/adapters/timer/liveActivityLayout';
import { ROUND_CONTENT } from './lockScreenContent';

jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));

const VIEWS = ['HStack', 'Image', 'ProgressView', 'Spacer', 'Text', 'VStack'];
const MODIFIERS = [
  'font',
  'frame',
  'labelsHidden',
  'monospacedDigit',
  'multilineTextAlignment',
  'padding',
  'tint',
];

/** Babel compiles the layout to source text. This runs it without the app's scope, as the widget extension does. */
function renderBanner(isStale) {
  const createElement = (type, props) => ({ type, props });
  const renderLayout = runInNewContext(`(${renderLiveActivity})`, {
    _jsx: createElement,
    _jsxs: createElement,
    ...Object.fromEntries(VIEWS.map((name) => [name, name])),
    ...Object.fromEntries(MODIFIERS.map((name) => [name, () => name])),
  });
  return JSON.stringify(
    renderLayout({ ...ROUND_CONTENT, totalEndMs: 421_000 }, { isStale }).banner,
  );
}

describe('the Live Activity layout', () => {
  it.each([
    [false, 'Round 1 of 2', '00:03:01'],
    [true, 'Sparring', '00:07:01'],
  ])('with isStale %s shows "%s" and counts down to %s', (isStale, title, endTime) => {
    const banner = renderBanner(isStale);

    expect(banner).toContain(title);
    expect(banner).toContain(`${endTime}.000Z"},"countsDown":true`);
  });

  it('has a self-filling segment for each round', () => {
    expect(renderBanner(true).match(/ProgressView/g)).toHaveLength(2);
  });
});
