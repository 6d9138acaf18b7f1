import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { CollapsibleButton } from '@/components/library/CollapsibleButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/tokens';
import type { Subdirectory } from '@/core/library/directoryListing';
import { useDirectoryExclusion } from '@/hooks/useDirectoryExclusion';
import { useDirectoryLabels } from '@/hooks/useDirectoryLabels';
import { useDirectoryListing } from '@/hooks/useDirectoryListing';

export function ExcludeDirectorySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { getDirectoryName, getDirectoryLocation } = useDirectoryLabels();
  const setExcluded = useDirectoryExclusion();
  const [openedPaths, setOpenedPaths] = useState<readonly string[]>([]);
  const listing = useDirectoryListing(openedPaths.at(-1) ?? null);

  const excludeDirectory = (path: string): void => {
    onClose();
    setExcluded(path, true);
  };
  const getExcludeLabel = (path: string): string =>
    t('excludedDirectories.excludeNamed', { name: getDirectoryName(path) });

  const renderRow = ({ item: { path, trackCount } }: { item: Subdirectory }): ReactElement => (
    <ListRow
      leading={<IconTile icon="folder" />}
      title={getDirectoryName(path)}
      subtitle={t('common.trackCount', { count: trackCount })}
      onPress={() => setOpenedPaths([...openedPaths, path])}
      trailing={
        <CollapsibleButton
          variant="text"
          icon="folder-off"
          label={t('excludedDirectories.exclude')}
          aria-label={getExcludeLabel(path)}
          onPress={() => excludeDirectory(path)}
        />
      }
    />
  );
  const header = listing && openedPaths.length > 0 && (
    <View style={styles.header}>
      <IconButton
        icon="arrow-back"
        label={t('excludedDirectories.parentDirectory')}
        onPress={() => setOpenedPaths(openedPaths.slice(0, -1))}
      />
      <ListRow
        title={getDirectoryName(listing.directoryPath)}
        subtitle={getDirectoryLocation(listing.directoryPath)}
        style={styles.headerText}
      />
    </View>
  );

  return (
    <Sheet title={t('excludedDirectories.add')} header={header} hasOwnScrolling onClose={onClose}>
      <View style={styles.content}>
        {listing === null && (
          <EmptyState icon="folder" title={t('excludedDirectories.noSubdirectories')} />
        )}
        {listing?.subdirectories.length === 0 && (
          <EmptyState
            icon="folder"
            title={t('excludedDirectories.noSubdirectories')}
            action={{
              label: getExcludeLabel(listing.directoryPath),
              onPress: () => excludeDirectory(listing.directoryPath),
            }}
          />
        )}
        {listing && listing.subdirectories.length > 0 && (
          <FlatList
            key={listing.directoryPath}
            data={listing.subdirectories}
            keyExtractor={({ path }) => path}
            renderItem={renderRow}
            contentContainerStyle={styles.rows}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingStart: 14 },
  headerText: { flex: 1 },
  // Fixed, so that the sheet does not jump from one directory to the next.
  content: { height: 440, flexShrink: 1 },
  rows: { paddingVertical: SPACING.sm },
});
