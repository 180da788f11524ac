import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { createCuePlayer } from '@/lib/adapters/timer/cuePlayer';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => undefined),
  createAudioPlayer: jest.fn(() => ({
    playing: false,
    play() {
      this.playing = true;
    },
    pause() {
      this.playing = false;
    },
    seekTo: jest.fn(),
    addListener: () => ({ remove: jest.fn() }),
  })),
}));

let cuePlayer;
let silencePlayer;

const getAudioMode = () => setAudioModeAsync.mock.lastCall[0];

beforeEach(async () => {
  jest.useFakeTimers();
  cuePlayer = createCuePlayer();
  silencePlayer = createAudioPlayer.mock.results[0].value;
  await cuePlayer.startAudioSession(jest.fn());
});

describe('cuePlayer', () => {
  it('plays in the background, in silent mode and over other audio', () => {
    expect(getAudioMode()).toEqual({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'mixWithOthers',
    });
  });

  it('loops silence during a session', () => {
    expect(silencePlayer).toMatchObject({ loop: true, playing: true });
  });

  it('restarts the loop after the system has paused it', () => {
    silencePlayer.pause();

    jest.advanceTimersByTime(1000);

    expect(silencePlayer.playing).toBe(true);
  });

  it('plays a cue from its start', async () => {
    const bellPlayer = createAudioPlayer.mock.results[1].value;

    await cuePlayer.playCue('round_start');

    expect(bellPlayer.seekTo).toHaveBeenCalledWith(0);
    expect(bellPlayer.playing).toBe(true);
  });

  it.each([
    [3000, true],
    [4000, false],
  ])('%i ms after the final bell, loops: %s', async (delayMs, expected) => {
    await cuePlayer.playCue('final_bell');
    cuePlayer.stopAudioSession();

    jest.advanceTimersByTime(delayMs);

    expect(silencePlayer.playing).toBe(expected);
  });

  it('ducks other audio when asked', async () => {
    await cuePlayer.setDucking(true);

    expect(getAudioMode().interruptionMode).toBe('duckOthers');
  });

  it('stops ducking after the session', async () => {
    await cuePlayer.setDucking(true);

    cuePlayer.stopAudioSession();
    jest.advanceTimersByTime(1);

    expect(getAudioMode().interruptionMode).toBe('mixWithOthers');
  });
});
