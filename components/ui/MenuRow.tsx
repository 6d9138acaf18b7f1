import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '@/constants/themes/palette';
import { SIZES } from '@/constants/tokens';

import { Icon, type IconName } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface MenuRowProps extends Omit<ListRowProps, 'leading'> {
  icon: IconName;
  iconColor?: ColorRole;
}

const MENU_ROW_HEIGHT = 52;

export function MenuRow({
  icon,
  iconColor = 'onSurfaceVariant',
  ...rowProps
}: MenuRowProps): ReactElement {
  return (
    <ListRow
      isMultiline
      height={MENU_ROW_HEIGHT}
      leading={
        <View style={styles.icon}>
          <Icon name={icon} color={iconColor} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  icon: { width: SIZES.rowArtwork, alignItems: 'center' },
});
