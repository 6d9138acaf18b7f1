import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackButton } from './BackButton';
import { HeaderBar } from './HeaderBar';
import { HeaderTitle } from './HeaderTitle';

interface DetailLayoutProps {
  /** Omitted where the content begins with its own title. */
  title?: string;
  actions?: ReactNode;
  /** Replaces the header, as the selection bar does. */
  header?: ReactNode;
  children?: ReactNode;
}

export function DetailLayout({
  title,
  actions,
  header,
  children,
}: DetailLayoutProps): ReactElement {
  return (
    <View style={styles.fill}>
      {header || (
        <HeaderBar>
          <BackButton />
          {title ? <HeaderTitle title={title} /> : <View style={styles.fill} />}
          {actions}
        </HeaderBar>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
