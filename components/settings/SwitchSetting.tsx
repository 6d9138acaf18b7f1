import type { ReactElement, ReactNode } from 'react';

import { SwitchIndicator } from '@/components/ui/Switch';
import { useSetting } from '@/hooks/useStores';

import type { SettingKey } from './settingKey';
import { SettingRow, type SettingRowProps } from './SettingRow';

interface SwitchSettingProps extends Pick<SettingRowProps, 'icon' | 'title' | 'subtitle'> {
  settingKey: SettingKey<boolean>;
  /** Shown below the row while the switch is on. */
  children?: ReactNode;
}

export function SwitchSetting({
  settingKey,
  children,
  ...rowProps
}: SwitchSettingProps): ReactElement {
  const [isEnabled, setIsEnabled] = useSetting(settingKey);

  return (
    <>
      <SettingRow
        {...rowProps}
        role="switch"
        aria-checked={isEnabled}
        detail={<SwitchIndicator value={isEnabled} />}
        onPress={() => setIsEnabled(!isEnabled)}
      />
      {isEnabled && children}
    </>
  );
}
