import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/components/library/joinDetails';
import { RowMenuButton } from '@/components/list/RowMenuButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useAppNavigation } from '@/contexts/AppNavigationContext';
import { useFormatters } from '@/contexts/FormattersContext';
import { useOverlay } from '@/contexts/OverlayContext';
import type { Subdirectory } from '@/core/library/directoryListing';
import { useDirectoryLabels } from '@/hooks/useDirectoryLabels';

import { DirectorySheet } from './DirectorySheet';

interface DirectoryRowProps {
  subdirectory: Subdirectory;
  /** From the listed directory. It has several segments for a collapsed chain. */
  relativePath: string;
  containsCurrentTrack: boolean;
}

export const DirectoryRow = memo(function DirectoryRow({
  subdirectory: { path, trackCount, durationMs },
  relativePath,
  containsCurrentTrack,
}: DirectoryRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatTotalDuration } = useFormatters();
  const { openDirectory } = useAppNavigation();
  const { showOverlay } = useOverlay();
  const name = useDirectoryLabels().getDirectoryName(path);
  // The path comes last, so that a long one does not push the totals out of view.
  const subtitle = joinDetails([
    t('common.trackCount', { count: trackCount }),
    durationMs > 0 && formatTotalDuration(durationMs),
    relativePath.includes('/') && relativePath,
  ]);
  const marker = containsCurrentTrack && t('folders.containsCurrentTrack');

  const showActions = (): void =>
    showOverlay((close) => <DirectorySheet directoryPath={path} onClose={close} />);

  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      titleColor={containsCurrentTrack ? 'primary' : undefined}
      aria-label={joinDetails([name, subtitle, marker], ', ')}
      leading={
        <IconTile
          icon={containsCurrentTrack ? 'graphic-eq' : 'folder'}
          isHighlighted={containsCurrentTrack}
        />
      }
      trailing={<RowMenuButton name={name} onPress={showActions} />}
      onPress={() => openDirectory(path)}
      onLongPress={showActions}
    />
  );
});
