import type { PendingTrack } from '@/database/scan/pendingTracks';
import { updateReadTracks, type ReadTrack } from '@/database/scan/scannedTracks';
import type { TrackId } from '@/database/track';
import type { AudioMetadata } from '@/services/tagReader';

import { interpretTags } from '../interpretTags';
import { checkPermission } from './permission';
import type { ScanContext } from './scanContext';
import { createChangeSteps, createFileStatusSteps, runTrackSteps } from './trackSteps';

/** The outcome of the reads since the last commit. */
export interface TagBatch {
  readTracks: ReadTrack[];
  failures: { trackId: TrackId; error: unknown }[];
}

/** The media index's duration is kept, since a track that moves before it is read has no other. */
function createReadTrack(
  track: PendingTrack,
  { tags, durationMs, sizeBytes }: AudioMetadata,
): ReadTrack {
  return Object.assign(interpretTags(track, tags), {
    id: track.id,
    durationMs: track.durationMs ?? durationMs,
    sizeBytes,
    isTagReadPending: false,
  });
}

/** Never rejects, so that no file stops a scan. */
export async function readIntoBatch(
  { tagReader }: Pick<ScanContext, 'tagReader'>,
  track: PendingTrack,
  batch: TagBatch,
): Promise<void> {
  try {
    const options = { isDurationRequired: track.durationMs === null };
    const metadata = await tagReader.readMetadata(
      `${track.directoryPath}/${track.fileName}`,
      options,
    );
    batch.readTracks.push(createReadTrack(track, metadata));
  } catch (error) {
    if (track.fileStatus === 'present') batch.failures.push({ trackId: track.id, error });
  }
}

/** A file that failed to open is marked unreadable, unless the cause is a revoked permission. */
export async function commitBatch(
  context: ScanContext,
  { readTracks, failures }: TagBatch,
): Promise<void> {
  const isMarkingFailures = failures.length > 0 && (await checkPermission(context));
  const unreadableIds = isMarkingFailures ? failures.map(({ trackId }) => trackId) : [];
  // One entry for the batch: removed storage fails every read.
  if (isMarkingFailures) context.errorReporter.logError('readMetadata', failures[0]?.error);
  if (readTracks.length === 0 && unreadableIds.length === 0) return;

  await runTrackSteps(
    context,
    ['library'],
    [
      ...createChangeSteps(readTracks, ({ id }) => id, updateReadTracks),
      ...createFileStatusSteps(unreadableIds, 'unreadable'),
    ],
  );
}
