import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Artwork } from '@/components/artwork/Artwork';
import { getTrackArtworkProps } from '@/components/artwork/getTrackArtworkProps';
import { joinDetails } from '@/components/library/joinDetails';
import { LoadingRow } from '@/components/list/LoadingRow';
import { RowMenuButton } from '@/components/list/RowMenuButton';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { Icon } from '@/components/ui/Icon';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/contexts/FormattersContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { Track, TrackId } from '@/database/track';
import { usePlaybackState } from '@/hooks/useStores';
import { useTrack } from '@/hooks/useTrack';
import type { TrackRowBinding } from '@/hooks/useTrackList';

import { TrackActionSheet } from './TrackActionSheet';
import { TrackNumber } from './TrackNumber';

export interface TrackRowAppearance {
  /** An artist whom the screen names already, and the row therefore does not. */
  omittedArtist?: string | null;
  omitsAlbum?: boolean;
  /** The track number replaces the artwork. */
  showsNumber?: boolean;
  showsFileName?: boolean;
}

interface TrackRowProps
  extends
    TrackRowBinding,
    TrackRowAppearance,
    Pick<ListRowProps, 'height' | 'accessibilityActions' | 'onAccessibilityAction'> {
  trackId: TrackId;
  /** For the queue, where one entry is current and not every entry of its track. */
  isCurrent?: boolean;
  extraActions?: readonly SheetAction[];
  /** A control after the menu button. It replaces the duration. */
  trailing?: ReactNode;
}

const LARGE_FONT_SCALE = 1.5;

/** A row that a fast scroll passes before its track has loaded costs one query and one view. */
export const TrackRow = memo(function TrackRow({
  trackId,
  ...rowProps
}: TrackRowProps): ReactElement {
  const track = useTrack(trackId);

  if (track) return <LoadedTrackRow track={track} {...rowProps} />;
  return <LoadingRow height={rowProps.height} />;
});

function LoadedTrackRow({
  track,
  index,
  isSelected,
  onPlay,
  onToggleSelection,
  omittedArtist,
  omitsAlbum = false,
  showsNumber = false,
  showsFileName = false,
  isCurrent: isCurrentEntry,
  extraActions = [],
  trailing,
  ...listRowProps
}: Omit<TrackRowProps, 'trackId'> & { track: Track }): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatters();
  const { showOverlay } = useOverlay();
  const { fontScale } = useTheme();
  const isCurrent = usePlaybackState(
    (state) => isCurrentEntry ?? state.currentTrackId === track.id,
  );

  const title = showsFileName ? track.fileName : track.title;
  const subtitle = joinDetails([
    track.artist !== omittedArtist && (track.artist ?? t('common.unknownArtist')),
    !omitsAlbum && track.album,
  ]);
  const duration = track.durationMs !== null && formatClockTime(track.durationMs);
  const showsDuration = !trailing && fontScale < LARGE_FONT_SCALE;
  const toggleSelection = (): void => onToggleSelection(index);

  const showActions = (): void =>
    showOverlay((close) => (
      <TrackActionSheet
        track={track}
        extraActions={extraActions}
        onSelect={toggleSelection}
        onClose={close}
      />
    ));

  const modeProps: Partial<ListRowProps> =
    isSelected === null
      ? {
          onPress: () => onPlay(index),
          detail: showsDuration && (
            <Text variant="secondary" isTabular>
              {duration}
            </Text>
          ),
          trailing: (
            <>
              <RowMenuButton name={title} onPress={showActions} />
              {trailing}
            </>
          ),
        }
      : getSelectionProps(isSelected, toggleSelection);

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      titleColor={isCurrent ? 'primary' : undefined}
      aria-label={joinDetails([title, subtitle, duration, isCurrent && t('tracks.current')], ', ')}
      leading={
        showsNumber ? (
          <TrackNumber trackNumber={track.trackNumber} isCurrent={isCurrent} />
        ) : (
          <Artwork {...getTrackArtworkProps(track)} />
        )
      }
      onLongPress={toggleSelection}
      {...modeProps}
      {...listRowProps}
    />
  );
}

function getSelectionProps(isSelected: boolean, onToggle: () => void): Partial<ListRowProps> {
  return {
    role: 'checkbox',
    'aria-checked': isSelected,
    tone: isSelected ? 'surfaceHigh' : undefined,
    onPress: onToggle,
    detail: isSelected ? (
      <Icon name="check-circle" color="primary" />
    ) : (
      <Icon name="radio-button-unchecked" color="onSurfaceVariant" />
    ),
  };
}
