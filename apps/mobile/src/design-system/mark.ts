/** The app's mark, on a square of 100: a check whose long arm is an antenna on air. */
export const markStrokes = [
  { d: 'M15 61 35 81 60 46', width: 13 },
  { d: 'M58.3 30.1A16 16 0 0 1 75.7 42.7', width: 7 },
  { d: 'M57 17.2A29 29 0 0 1 88.4 40', width: 7 },
];
