import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/contexts/AppNavigationContext';
import type { CollectionId } from '@/core/library/trackSource';
import { useTrackIds } from '@/hooks/useTrackIds';

import { COLLECTION_ICONS } from './collectionIcons';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function CollectionRow({ collectionId }: { collectionId: CollectionId }): ReactElement {
  const { t } = useTranslation();
  const { openCollection } = useAppNavigation();
  const trackIds = useTrackIds({ type: 'collection', collectionId });

  return (
    <ListRow
      title={t(`collections.${collectionId}.title`)}
      subtitle={trackIds ? t('common.trackCount', { count: trackIds.length }) : '\u00a0'}
      leading={<IconTile icon={COLLECTION_ICONS[collectionId]} shape="circle" />}
      detail={<Icon name="chevron-right" color="onSurfaceVariant" />}
      isMultiline
      onPress={() => openCollection(collectionId)}
    />
  );
}
