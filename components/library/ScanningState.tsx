import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/tokens';
import { useScanState } from '@/hooks/useStores';

import { ScanProgress } from './ScanProgress';

export function ScanningState(): ReactElement {
  const { t } = useTranslation();
  const isReadingTags = useScanState(({ phase }) => phase === 'readingTags');

  return (
    <>
      {isReadingTags && <ScanProgress />}
      <View style={styles.content}>
        <Spinner size="large" />
        <Text color="onSurfaceVariant" isCentered>
          {t('library.listingFiles')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.xl },
});
