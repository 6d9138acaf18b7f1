import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/tokens';
import { MISMATCH_CAUSES, type UnmatchedEntry } from '@/core/playlists/entryMatcher';

import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface ImportReportSheetProps {
  title: string;
  unmatchedEntries: readonly UnmatchedEntry[];
  onClose: () => void;
}

/** One line of a playlist file can be megabytes long. Its end names the file. */
const MAX_DISPLAYED_ENTRY_LENGTH = 300;

export function ImportReportSheet({
  title,
  unmatchedEntries,
  onClose,
}: ImportReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const sections = MISMATCH_CAUSES.map((cause) => ({
    key: cause,
    data: unmatchedEntries.filter((unmatchedEntry) => unmatchedEntry.cause === cause),
  })).filter(({ data }) => data.length > 0);

  return (
    <Sheet
      title={title}
      footer={<Button label={t('common.done')} onPress={onClose} style={styles.doneButton} />}
      hasOwnScrolling
      onClose={onClose}
    >
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        tabIndex={0}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Text>{t('playlistFiles.unmatchedCount', { count: unmatchedEntries.length })}</Text>
        }
        renderSectionHeader={({ section }) => (
          <Text role="heading" aria-level={2} variant="button" color="primary" style={styles.cause}>
            {t(`playlistFiles.cause.${section.key}`)}
          </Text>
        )}
        renderItem={({ item }) => (
          <Text variant="secondary" selectable style={styles.entry}>
            {item.entry.slice(-MAX_DISPLAYED_ENTRY_LENGTH)}
          </Text>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  cause: { paddingTop: SPACING.md },
  entry: { paddingTop: SPACING.sm },
  doneButton: { alignSelf: 'flex-end', marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
