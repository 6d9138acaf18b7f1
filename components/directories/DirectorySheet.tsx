import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TrackSourceSheet } from '@/components/tracks/TrackSourceSheet';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { IconTile } from '@/components/ui/IconTile';
import { getParentPath } from '@/core/library/paths';
import { useDirectoryExclusion } from '@/hooks/useDirectoryExclusion';
import { useDirectoryLabels } from '@/hooks/useDirectoryLabels';

interface DirectorySheetProps {
  directoryPath: string;
  extraActions?: readonly SheetAction[];
  /** Called when "Exclude folder" is chosen, before the directory disappears. */
  onExclude?: () => void;
  onClose: () => void;
}

export function DirectorySheet({
  directoryPath,
  extraActions = [],
  onExclude,
  onClose,
}: DirectorySheetProps): ReactElement {
  const { t } = useTranslation();
  const { getDirectoryName, getDirectoryLocation } = useDirectoryLabels();
  const setDirectoryExcluded = useDirectoryExclusion();

  function excludeDirectory(): void {
    onExclude?.();
    setDirectoryExcluded(directoryPath, true);
  }

  return (
    <TrackSourceSheet
      trackSource={{ type: 'directory', directoryPath }}
      title={getDirectoryName(directoryPath)}
      subtitle={getDirectoryLocation(getParentPath(directoryPath))}
      leading={<IconTile icon="folder" />}
      extraActions={[
        ...extraActions,
        { icon: 'folder-off', label: t('folders.exclude'), onPress: excludeDirectory },
      ]}
      onClose={onClose}
    />
  );
}
