const SHELL_PATH = 'M48 23C60 23 65 29 65.6 39L67 61.5H29L30.4 39C31 29 36 23 48 23Z';
const LIP_PATH = 'M28 64H68a3 3 0 0 1 0 6H28a3 3 0 0 1 0-6Z';
const CAMEL_PATH =
  'M35 40.5Q35 38.5 37.6 38.3Q40.4 38 40.7 41Q41 45 43 44.6C44.6 44.2 44.5 39.5 47 39.5' +
  'S48.8 43.3 50.8 43.3S52.3 39.5 54.7 39.5S57.5 43 58.8 44.5Q60.2 46 60 49V57H57.7L56.6 51' +
  'Q52 52.6 47.7 51.2L47.1 57H44.8L44 50Q38 49.5 37.5 42Q35 42.2 35 40.5Z';

/** The camel bell in a 96 × 96 box. `BellMark` and `tools/icons` both draw from these values. */
export const BELL = {
  size: 96,
  cornerRadius: 24,
  strokeWidth: 3.6,
  swingTransform: 'rotate(8 48 48)',
  /** Requires the even-odd fill rule, which cuts the camel out of the shell. */
  bodyPath: SHELL_PATH + LIP_PATH + CAMEL_PATH,
  loopPath: 'M43 24V20a5 5 0 0 1 10 0V24',
  clapperPath: 'M43 72.5a7 7 0 0 0 14 0Z',
  chimePath: 'M21 37Q17 45 19 54M75 37Q79 45 77 54',
} as const;
