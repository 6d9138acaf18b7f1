import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useIsNarrow } from '@/hooks/useIsNarrow';

interface RowActionButtonProps {
  /** Replaces `text` where that would leave no room for the row's title. */
  icon: IconName;
  text: string;
  label: string;
  onPress: () => void;
}

export function RowActionButton({
  icon,
  text,
  label,
  onPress,
}: RowActionButtonProps): ReactElement {
  return useIsNarrow() ? (
    <IconButton icon={icon} color="primary" label={label} onPress={onPress} />
  ) : (
    <Button variant="text" label={text} aria-label={label} onPress={onPress} />
  );
}
