import type { ReactElement, ReactNode } from 'react';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { MenuRow } from './MenuRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  icon: IconName;
  label: string;
  /** Called after the sheet has begun to close, so it may show another overlay. */
  onPress: () => void;
  isDestructive?: boolean;
}

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  actions: readonly SheetAction[];
  onClose: () => void;
}

export function ActionSheet({
  title,
  subtitle,
  leading,
  actions,
  onClose,
}: ActionSheetProps): ReactElement {
  const header =
    leading || subtitle ? <ListRow title={title} subtitle={subtitle} leading={leading} /> : null;

  return (
    <Sheet title={title} header={header} onClose={onClose}>
      {actions.map(({ icon, label, onPress, isDestructive }) => (
        <MenuRow
          key={label}
          icon={icon}
          title={label}
          iconColor={isDestructive ? 'error' : undefined}
          titleColor={isDestructive ? 'error' : undefined}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
