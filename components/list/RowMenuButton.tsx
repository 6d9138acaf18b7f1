import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

interface RowMenuButtonProps {
  /** The row's title. */
  name: string;
  onPress: () => void;
}

export function RowMenuButton({ name, onPress }: RowMenuButtonProps): ReactElement {
  const { t } = useTranslation();

  return (
    <IconButton
      icon="more-vert"
      color="onSurfaceVariant"
      label={t('common.moreOptionsFor', { name })}
      onPress={onPress}
    />
  );
}
