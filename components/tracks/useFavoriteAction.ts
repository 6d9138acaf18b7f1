import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/ui/ActionSheet';
import type { TrackId } from '@/database/track';
import { useTrackActions } from '@/hooks/useTrackActions';

export function useFavoriteAction(trackIds: readonly TrackId[], isFavorite: boolean): SheetAction {
  const { t } = useTranslation();
  const { setFavorites } = useTrackActions();

  return {
    icon: isFavorite ? 'star' : 'star-border',
    label: t(isFavorite ? 'actions.removeFromFavorites' : 'actions.addToFavorites'),
    onPress: () => setFavorites(trackIds, !isFavorite),
  };
}
