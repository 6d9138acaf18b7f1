import type { PlaybackDependencies } from '../playbackDependencies';
import { createGainRamp } from '../scheduling/gainRamp';

const DUCKED_GAIN = 0.2;
const DUCKING_RAMP_MS = 300;

type Dependencies = PlaybackDependencies<
  'audioFocus' | 'playbackStore' | 'scheduler' | 'settingsStore'
>;

/** Lowers the ducking gain while another app, such as a navigation prompt, speaks over the music. */
export function startDucking(
  { audioFocus, playbackStore, scheduler, settingsStore }: Dependencies,
  setDuckingGain: (gain: number) => void,
): void {
  const ramp = createGainRamp(scheduler, setDuckingGain);
  let isDuckRequested = false;

  function updateRamp(): void {
    const { isDuckingEnabled } = settingsStore.getState();
    const targetGain = isDuckRequested && isDuckingEnabled ? DUCKED_GAIN : 1;
    if (targetGain === ramp.getGain()) ramp.setGain(targetGain);
    else ramp.rampGain(targetGain, DUCKING_RAMP_MS);
  }

  audioFocus.subscribe((event) => {
    isDuckRequested = event === 'duck' && playbackStore.getState().isPlaying;
    updateRamp();
  });
  settingsStore.subscribe((settings, previousSettings) => {
    if (settings.isDuckingEnabled !== previousSettings.isDuckingEnabled) updateRamp();
  });
  // A pause abandons the audio focus, so no `gain` event would end the ducking.
  playbackStore.subscribe((state, previousState) => {
    if (state.isPlaying || !previousState.isPlaying) return;
    isDuckRequested = false;
    ramp.setGain(1);
  });
}
