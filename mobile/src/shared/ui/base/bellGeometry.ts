/** The camel bell in a 96 × 96 box. `BellMark` and `tools/icons` both draw from these values. */
export const BELL = {
  size: 96,
  cornerRadius: 24,
  strokeWidth: 3.6,
  swingTransform: 'rotate(-12 48 48)',
  /** The crown and the skirt, parted by a band shaped like a camel's two humps. */
  bodyPath:
    'M48 25C37 25 32.6 31 32 40L31.5 50C35 50 35.5 42.5 40.5 42.5S45 48.5 48 48.5S50.5 42.5 55.5 42.5S61 50 64.5 50L64 40C63.4 31 59 25 48 25Z' +
    'M31.2 53.5C37.5 53.5 38 46 40.5 46S43 52 48 52S53 46 55.5 46S58.5 53.5 64.8 53.5C65.2 58 66.3 60.6 68.4 63.4Q70.5 67 66.5 67H29.5Q25.5 67 27.6 63.4C29.7 60.6 30.8 58 31.2 53.5Z',
  loopPath: 'M48 26.5a5.5 5.5 0 1 1 0.01 0Z',
  clapperPath: 'M44.5 70a6.5 6.5 0 0 0 13 0Z',
  chimePath: 'M22.5 36Q18.5 44 20.5 53M73.5 36Q77.5 44 75.5 53',
} as const;
