import type { EqConfiguration, EqEngine } from '@/services/eqEngine';

export interface WebAudioEqEngine extends EqEngine {
  /** Routes the element's sound through the equalizer. Returns the function that disconnects it. */
  connectElement(element: HTMLMediaElement): () => void;
}

interface AudioGraph {
  context: AudioContext;
  preamp: GainNode;
  filters: BiquadFilterNode[];
}

function createAudioGraph(): AudioGraph {
  const context = new AudioContext();
  const preamp = new GainNode(context);
  preamp.connect(context.destination);
  return { context, preamp, filters: [] };
}

function replaceFilters(graph: AudioGraph, filterCount: number): void {
  const { context, preamp } = graph;
  [preamp, ...graph.filters].forEach((node) => node.disconnect());
  graph.filters = Array.from(
    { length: filterCount },
    () => new BiquadFilterNode(context, { type: 'peaking' }),
  );
  [...graph.filters, context.destination].reduce<AudioNode>((from, to) => from.connect(to), preamp);
}

/** Keeps the filters while their number is unchanged, so that a moving slider does not click. */
function applyConfiguration(graph: AudioGraph, configuration: EqConfiguration | null): void {
  const { bands = [], preampDb = 0, qualityFactor = 1 } = configuration ?? {};
  if (bands.length !== graph.filters.length) replaceFilters(graph, bands.length);
  graph.preamp.gain.value = 10 ** (preampDb / 20);
  graph.filters.forEach((filter, index) => {
    filter.frequency.value = bands[index]?.frequencyHz ?? 0;
    filter.gain.value = bands[index]?.gainDb ?? 0;
    filter.Q.value = qualityFactor;
  });
}

export function createWebAudioEqEngine(): WebAudioEqEngine {
  // Opening the audio device blocks the main thread, so it waits for the first source.
  let graph: AudioGraph | null = null;
  let configuration: EqConfiguration | null = null;

  return {
    setConfiguration(nextConfiguration) {
      configuration = nextConfiguration;
      if (graph !== null) applyConfiguration(graph, configuration);
    },
    connectElement(element) {
      if (graph === null) {
        graph = createAudioGraph();
        applyConfiguration(graph, configuration);
      }
      const { context, preamp } = graph;
      const source = context.createMediaElementSource(element);
      source.connect(preamp);
      // A context that was created before the first user gesture starts suspended.
      const resumeContext = (): void => void context.resume();
      element.addEventListener('play', resumeContext);
      return () => {
        // Chromium retains a source node's element for as long as the context runs.
        element.removeEventListener('play', resumeContext);
        source.disconnect();
      };
    },
  };
}
