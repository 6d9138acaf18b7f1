export interface Gains {
  crossfadeGain: number;
  duckingGain: number;
}

/** The volume of every player. Each gain is linear, from 0 to 1. */
export function computeVolume({ crossfadeGain, duckingGain }: Gains): number {
  return crossfadeGain * duckingGain;
}
