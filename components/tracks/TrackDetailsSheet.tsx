import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/tokens';
import { useFormatters } from '@/contexts/FormattersContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { splitFileName } from '@/core/library/paths';
import type { Track } from '@/database/track';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useTrack } from '@/hooks/useTrack';

interface TrackDetailsSheetProps {
  track: Track;
  onClose: () => void;
}

export function TrackDetailsSheet({
  track: initialTrack,
  onClose,
}: TrackDetailsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatBytes, formatClockTime, formatDate } = useFormatters();
  const { mediaIndex } = useRuntime().services;
  // Its tags may arrive while the sheet is open.
  const track = useTrack(initialTrack.id) ?? initialTrack;
  const { durationMs, sizeBytes } = track;
  const format = track.format === 'other' ? splitFileName(track.fileName).extension : track.format;

  return (
    <Sheet title={t('actions.details')} onClose={onClose}>
      <Field label={t('trackDetails.title')} value={track.title} />
      <Field label={t('trackDetails.artist')} value={track.artist ?? t('common.unknownArtist')} />
      <Field
        label={t('trackDetails.artistSource')}
        value={t(`trackDetails.artistSources.${track.artistSource}`)}
      />
      <Field label={t('trackDetails.album')} value={track.album} />
      <Field label={t('trackDetails.albumArtist')} value={track.albumArtist} />
      <Field label={t('trackDetails.year')} value={track.year} />
      <Field
        label={t('trackDetails.duration')}
        value={durationMs === null ? null : formatClockTime(durationMs)}
      />
      <Field label={t('trackDetails.format')} value={format.toUpperCase()} />
      <Field
        label={t('trackDetails.size')}
        value={sizeBytes === null ? null : formatBytes(sizeBytes)}
      />
      <Field label={t('trackDetails.dateAdded')} value={formatDate(track.addedAtMs)} />
      <Field label={t('trackDetails.path')} value={mediaIndex.getSystemPath(track.path)} />
    </Sheet>
  );
}

interface FieldProps {
  label: string;
  /** null hides the field. */
  value: string | number | null;
}

function Field({ label, value }: FieldProps): ReactElement | null {
  const hasColumns = !useIsNarrow();
  if (value === null) return null;

  return (
    <View accessible style={[styles.field, hasColumns && styles.columns]}>
      <Text variant="secondary" style={hasColumns && styles.label}>
        {label}
      </Text>
      <Text selectable style={hasColumns && styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  columns: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  label: { flex: 1 },
  value: { flex: 2, minWidth: 0 },
});
