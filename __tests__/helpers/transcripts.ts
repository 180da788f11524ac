export const SPOKEN_SESSION = 'Forty five minutes on the bag, RPE seven, worked the jab';
export const SPOKEN_DAY =
  'Ran five k at six this morning in twenty five minutes, two eggs and a banana for breakfast, weighed sixty eight point nine, a litre of water, pads tomorrow at seven pm';
