import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CollapsibleButton } from '@/components/library/CollapsibleButton';
import { SPACING } from '@/constants/tokens';
import { useOverlay } from '@/contexts/OverlayContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { COLLECTION_IDS } from '@/core/library/trackSource';

import { CollectionRow } from './CollectionRow';
import { NewPlaylistDialog } from './NewPlaylistDialog';
import { usePlaylistImport } from './usePlaylistImport';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';

export function PlaylistsHeader({ hasPlaylists }: { hasPlaylists: boolean }): ReactElement {
  const { t } = useTranslation();
  const { showOverlay } = useOverlay();
  const { showSnackbar } = useSnackbar();
  const startImport = usePlaylistImport();

  const showNewPlaylistDialog = (): void =>
    showOverlay((close) => (
      <NewPlaylistDialog
        onCreated={({ name }) => showSnackbar(t('playlists.created', { name }))}
        onClose={close}
      />
    ));

  return (
    <>
      <RowGroup>
        {COLLECTION_IDS.map((collectionId) => (
          <CollectionRow key={collectionId} collectionId={collectionId} />
        ))}
      </RowGroup>
      <View style={styles.toolbar}>
        <Text role="heading" aria-level={2} variant="rowTitle" style={styles.heading}>
          {t('playlists.yourPlaylists')}
        </Text>
        <View style={styles.buttons}>
          <IconButton icon="file-open" label={t('playlistFiles.import')} onPress={startImport} />
          <CollapsibleButton
            variant="tonal"
            icon="add"
            label={t('playlists.new')}
            onPress={showNewPlaylistDialog}
          />
        </View>
      </View>
      {!hasPlaylists && (
        <View style={styles.hint}>
          <Text color="onSurfaceVariant" isCentered>
            {t('playlists.noPlaylists')}
          </Text>
          <Button variant="text" label={t('playlistFiles.chooseFile')} onPress={startImport} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: SPACING.md },
  heading: { flexGrow: 1 },
  buttons: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  hint: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.xl },
});
