import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/contexts/AppNavigationContext';

import type { ButtonProps } from '../ui/Button';

/** The next step from an empty playlist, collection or queue. */
export function useBrowseAction(): ButtonProps {
  const { t } = useTranslation();
  const { openDirectory } = useAppNavigation();

  return { icon: 'folder', label: t('playlists.browse'), onPress: () => openDirectory(null) };
}
