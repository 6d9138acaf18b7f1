import type { CollectionId } from '@/core/library/trackSource';

import type { IconName } from '../ui/Icon';

export const COLLECTION_ICONS: Record<CollectionId, IconName> = {
  favorites: 'star',
  lastAdded: 'new-releases',
  recentlyPlayed: 'history',
};
