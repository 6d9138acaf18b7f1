import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useOverlay, type RenderOverlay } from '@/contexts/OverlayContext';

interface MenuButtonProps {
  renderSheet: RenderOverlay;
}

/** Opens the menu of a whole screen. */
export function MenuButton({ renderSheet }: MenuButtonProps): ReactElement {
  const { t } = useTranslation();
  const { showOverlay } = useOverlay();

  return (
    <IconButton
      icon="more-vert"
      label={t('common.moreOptions')}
      onPress={() => showOverlay(renderSheet)}
    />
  );
}
