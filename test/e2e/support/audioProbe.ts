interface SourceState {
  /** A file's path relative to the music directory, or a stream's URL. */
  source: string;
  /** Not paused, not ended, not seeking and not waiting for data. */
  isPlaying: boolean;
  volume: number;
  positionMs: number;
}

interface AudioSample {
  /** `performance.now()` in the page. */
  timeMs: number;
  /** The sources that play at a volume above 0. */
  audibleSources: SourceState[];
}

interface AudioProbe {
  listSources(): SourceState[];
  listAudibleSources(): SourceState[];
  measureLevelDb(frequencyHz: number): Promise<number>;
  startRecording(): void;
  stopRecording(): AudioSample[];
}

declare global {
  interface Window {
    audioProbe: AudioProbe;
  }
}

/**
 * Runs in the page before the app, and observes the browser's own audio objects: every element that
 * is created, and the signal that reaches the speakers. The app has no hook for it.
 */
export function installAudioProbe() {
  const FFT_SIZE = 4096;
  const SILENCE_DB = -200;
  const SAMPLE_INTERVAL_MS = 10;

  let elements: HTMLAudioElement[] = [];
  let analyser: AnalyserNode | undefined;
  let samples: AudioSample[] = [];
  let intervalId: number | undefined;

  window.Audio = new Proxy(Audio, {
    construct(NativeAudio, [url]) {
      const element = new NativeAudio(url);
      elements = [...elements.filter(({ src }) => src !== ''), element];
      return element;
    },
  });

  AudioNode.prototype.connect = new Proxy(AudioNode.prototype.connect, {
    apply(connect, node: AudioNode, parameters) {
      if (parameters[0] instanceof AudioDestinationNode) {
        analyser ??= new AnalyserNode(node.context, {
          fftSize: FFT_SIZE,
          smoothingTimeConstant: 0,
        });
        Reflect.apply(connect, node, [analyser]);
      }
      return Reflect.apply(connect, node, parameters);
    },
  });

  window.audioProbe = {
    listSources() {
      return elements
        .filter(({ src }) => src !== '')
        .map(({ src, paused, ended, seeking, readyState, volume, currentTime }) => {
          const query = new URL(src).searchParams;
          return {
            source: query.get('path')?.replace(/^[^/]+\//, '') ?? query.get('url') ?? src,
            isPlaying:
              !paused && !ended && !seeking && readyState >= HTMLMediaElement.HAVE_FUTURE_DATA,
            volume,
            positionMs: Math.round(currentTime * 1000),
          };
        });
    },
    listAudibleSources() {
      return this.listSources().filter(({ isPlaying, volume }) => isPlaying && volume > 0);
    },
    async measureLevelDb(frequencyHz) {
      if (analyser?.context.state !== 'running') return SILENCE_DB;
      const { context } = analyser;
      // Waits until the analysis window holds only sound from after the call.
      const endTime = context.currentTime + FFT_SIZE / context.sampleRate;
      while (context.currentTime < endTime) {
        await new Promise((resolve) => setTimeout(resolve, SAMPLE_INTERVAL_MS));
      }

      const spectrumDb = new Float32Array(analyser.frequencyBinCount);
      analyser.getFloatFrequencyData(spectrumDb);
      // The Blackman window spreads a tone over three bins to each side.
      const binIndex = Math.round((frequencyHz * FFT_SIZE) / context.sampleRate);
      const binsDb = spectrumDb.subarray(Math.max(binIndex - 3, 0), binIndex + 4);
      const power = binsDb.reduce((sum, levelDb) => sum + 10 ** (levelDb / 10), 0);
      return Math.max(10 * Math.log10(power), SILENCE_DB);
    },
    startRecording() {
      this.stopRecording();
      samples = [];
      intervalId = window.setInterval(() => {
        samples.push({ timeMs: performance.now(), audibleSources: this.listAudibleSources() });
      }, SAMPLE_INTERVAL_MS);
    },
    stopRecording() {
      clearInterval(intervalId);
      return samples;
    },
  };
}
