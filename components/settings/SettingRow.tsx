import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { SIZES } from '@/constants/tokens';

export interface SettingRowProps extends Omit<ListRowProps, 'leading'> {
  icon: IconName;
}

export function SettingRow({ icon, ...rowProps }: SettingRowProps): ReactElement {
  return (
    <ListRow
      isMultiline
      height={SIZES.row}
      leading={<IconTile icon={icon} shape="circle" />}
      detail={rowProps.onPress && <Icon name="chevron-right" color="onSurfaceVariant" />}
      {...rowProps}
    />
  );
}
