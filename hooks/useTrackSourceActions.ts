import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import type { TrackSource } from '@/core/library/trackSource';
import type { PlayRequest } from '@/core/playback/playback';

import { useLoadTrackIds } from './useTrackIds';
import { useUndoSnackbar } from './useUndoSnackbar';

type SourceAction = (trackSource: TrackSource) => Promise<void>;

interface TrackSourceActions {
  /** Offers Undo when it replaces a queue that the listener edited. */
  playTracks: (request: PlayRequest) => Promise<void>;
  playSource: SourceAction;
  shuffleSource: SourceAction;
  insertSourceNext: SourceAction;
  appendSource: SourceAction;
}

export function useTrackSourceActions(): TrackSourceActions {
  const { t } = useTranslation();
  const { playback, errorReporter } = useRuntime();
  const { showSnackbar } = useSnackbar();
  const offerUndo = useUndoSnackbar();
  const loadTrackIds = useLoadTrackIds();

  async function playTracks(request: PlayRequest): Promise<void> {
    const undo = await playback.playTracks(request);
    if (undo) offerUndo(t('actions.queueReplaced'), undo);
  }

  function createAction(apply: (request: PlayRequest) => Promise<void> | void): SourceAction {
    return async (trackSource) => {
      try {
        const origin = trackSource.type === 'selection' ? null : trackSource;
        await apply({ trackIds: await loadTrackIds(trackSource), origin });
      } catch (error) {
        errorReporter.logError('loadTrackIds', error);
        showSnackbar(t('actions.loadFailed'));
      }
    };
  }

  return {
    playTracks,
    playSource: createAction((request) => playTracks({ ...request, isShuffled: false })),
    shuffleSource: createAction((request) => playTracks({ ...request, isShuffled: true })),
    insertSourceNext: createAction(({ trackIds }) => {
      playback.insertNext(trackIds);
      showSnackbar(t('actions.playingNext', { count: trackIds.length }));
    }),
    appendSource: createAction(({ trackIds }) => {
      playback.appendTracks(trackIds);
      showSnackbar(t('actions.addedToQueue', { count: trackIds.length }));
    }),
  };
}
