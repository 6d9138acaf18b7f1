import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useSnackbarStore } from '@/contexts/SnackbarContext';

/** A View at the bottom edge of the app. The snackbar sits above it while its screen is focused. */
export function SnackbarAnchor(viewProps: Omit<ViewProps, 'onLayout'>): ReactElement {
  const snackbarStore = useSnackbarStore();
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      snackbarStore.setState({ anchorHeight: height });
      return () => snackbarStore.setState({ anchorHeight: 0 });
    }, [height, snackbarStore]),
  );

  return (
    <View {...viewProps} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} />
  );
}
