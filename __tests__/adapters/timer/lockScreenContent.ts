export const ROUND_CONTENT = {
  name: 'Sparring',
  title: 'Round 1 of 2',
  detail: 'Ends 18:42',
  clock: { startMs: 1000, endMs: 181_000 },
  segments: [
    { startMs: 1000, endMs: 181_000 },
    { startMs: 241_000, endMs: 421_000 },
  ],
  playsCues: true,
};
