import { useState, type ReactElement } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { useRescan } from '@/hooks/useRescan';
import { useScanState } from '@/hooks/useStores';

/** Pull to refresh. On Android the ScrollView passes itself in as `children`, with a `style`. */
export function RescanControl(viewProps: ViewProps): ReactElement {
  const { colors } = useTheme();
  const rescan = useRescan();
  const [isPulled, setIsPulled] = useState(false);
  // From then on the progress card shows the scan.
  const isReadingTags = useScanState(({ phase }) => phase === 'readingTags');

  async function handleRefresh(): Promise<void> {
    setIsPulled(true);
    await rescan();
    setIsPulled(false);
  }

  return (
    <RefreshControl
      {...viewProps}
      refreshing={isPulled && !isReadingTags}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.onPrimary]}
      progressBackgroundColor={colors.primary}
    />
  );
}
