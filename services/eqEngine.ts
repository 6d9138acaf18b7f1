export interface EqBand {
  frequencyHz: number;
  gainDb: number;
}

/** A cascade of peaking filters, preceded by a gain stage. */
export interface EqConfiguration {
  /** In ascending order of frequency. */
  bands: EqBand[];
  /** Quality factor of every filter. */
  qualityFactor: number;
  /** At most 0: the attenuation that keeps the boosted response from clipping. */
  preampDb: number;
}

export interface EqEngine {
  /** Applies to every current and future AudioPlayer. null bypasses the equalizer. */
  setConfiguration(configuration: EqConfiguration | null): void;
}
