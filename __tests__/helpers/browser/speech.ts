import { pressButton, setFakeState } from './app';

export async function openSpeakTile(page, transcript) {
  await setFakeState(page, 'speech', { transcript });
  await pressButton(page, 'Log');
  await pressButton(page, 'Speak');
}

export async function dictateDay(page) {
  await pressButton(page, 'Say your day');
  await pressButton(page, 'Stop listening');
}

export async function upgradeToUndisputed(user) {
  const { data } = await user.api.PUT('/subscription', {
    body: { receipt: 'fake/undisputed/active' },
  });
  user.session.user = data;
}
