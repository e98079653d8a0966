/** Lower bounds of the bands of the quality report. The first band starts at the input limit. */
export const QUALITY_BAND_STARTS = {
  fat: ["1.0", "3.0", "3.5", "4.0", "4.5", "5.0", "6.0", "7.0"],
  snf: ["5.0", "8.0", "8.3", "8.5", "8.8", "9.0"],
};
