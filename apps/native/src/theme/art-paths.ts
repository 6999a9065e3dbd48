/** In a 100 × 100 view box. */
export const CRESCENT_PATH = "M46 0.2A50 50 0 1 0 99.4 57.8 40.5 40.5 0 0 1 46 0.2Z";

/** Back to front, in a 100 × 100 view box. */
export const WAVE_PATHS = [
  "M0 50C14 40 26 54 42 53S72 36 86 39 96 41 100 43V100H0Z",
  "M0 69C16 62 30 66 46 70S80 76 100 64V100H0Z",
];

const RIPPLE = "q2.5-3 5 0t5 0 5 0 5 0";

/** The mark of SOS, stroked in a 24 × 24 view box. */
export const WAVES_MARK_PATH = `M2 6.5${RIPPLE}M2 12${RIPPLE}M2 17.5${RIPPLE}`;
