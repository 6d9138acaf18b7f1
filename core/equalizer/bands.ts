export const BAND_COUNTS = [5, 10] as const;

export type BandCount = (typeof BAND_COUNTS)[number];

export const BAND_FREQUENCIES_HZ: Record<BandCount, readonly number[]> = {
  5: [60, 230, 910, 3600, 14_000],
  10: [31, 62, 125, 250, 500, 1000, 2000, 4000, 8000, 16_000],
};

/** Gives each band the gain of the source band that is nearest to it in octaves. */
export function mapGains(sourceGainsDb: readonly number[], bandCount: BandCount): number[] {
  const sourceFrequenciesHz = BAND_FREQUENCIES_HZ[sourceGainsDb.length === 5 ? 5 : 10];

  return BAND_FREQUENCIES_HZ[bandCount].map((frequencyHz) => {
    const distances = sourceFrequenciesHz.map((sourceHz) =>
      Math.abs(Math.log2(sourceHz / frequencyHz)),
    );
    return sourceGainsDb[distances.indexOf(Math.min(...distances))] ?? 0;
  });
}
