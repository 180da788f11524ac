/** Boxing words that a general recognizer tends to miss. */
export const LOG_CONTEXTUAL_STRINGS = [
  'RPE',
  'sparred',
  'sparring',
  'pads',
  'mitts',
  'heavy bag',
  'roadwork',
  'shadowboxing',
  'six threes',
  'ten twos',
  'out of ten',
  'weighed',
  'jab',
  'southpaw',
];
