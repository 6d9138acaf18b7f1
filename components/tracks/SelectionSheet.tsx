import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/ui/ActionSheet';
import type { TrackId } from '@/database/track';
import { useTrackIds } from '@/hooks/useTrackIds';

import { TrackSourceSheet } from './TrackSourceSheet';
import { useFavoriteAction } from './useFavoriteAction';

interface SelectionSheetProps {
  trackIds: readonly TrackId[];
  extraActions: readonly SheetAction[];
  onAction: () => void;
  onClose: () => void;
}

export function SelectionSheet({
  trackIds,
  extraActions,
  ...sheetProps
}: SelectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const favoriteIds = new Set(useTrackIds({ type: 'collection', collectionId: 'favorites' }));
  const areAllFavorites = trackIds.every((trackId) => favoriteIds.has(trackId));
  const favoriteAction = useFavoriteAction(trackIds, areAllFavorites);

  return (
    <TrackSourceSheet
      {...sheetProps}
      trackSource={{ type: 'selection', trackIds }}
      title={t('common.trackCount', { count: trackIds.length })}
      extraActions={[favoriteAction, ...extraActions]}
    />
  );
}
