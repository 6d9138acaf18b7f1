import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useArtistSection } from '@/components/artists/useArtistSection';
import type { ListSection } from '@/components/list/listSection';
import { useHeadingSection } from '@/components/list/useHeadingSection';
import { TrackList } from '@/components/tracks/TrackList';
import { MenuRow } from '@/components/ui/MenuRow';
import { SIZES } from '@/constants/tokens';
import { useScrollLabel } from '@/hooks/useScrollLabel';
import type { QueryResults } from '@/hooks/useSearchResults';
import type { TrackListController } from '@/hooks/useTrackList';

interface SearchResultListProps {
  results: QueryResults;
  trackList: TrackListController;
}

/** Few enough that the first tracks still show above the keyboard. */
const PREVIEW_ARTIST_COUNT = 3;

export function SearchResultList({ results, trackList }: SearchResultListProps): ReactElement {
  const { t } = useTranslation();
  const { query, artistIds, trackIds } = results;
  const [expandedQuery, setExpandedQuery] = useState<string | null>(null);
  // One more artist takes no more space than the row that would reveal it.
  const isCollapsed = expandedQuery !== query && artistIds.length > PREVIEW_ARTIST_COUNT + 1;
  const shownArtistIds = isCollapsed ? artistIds.slice(0, PREVIEW_ARTIST_COUNT) : artistIds;

  const createHeadingSection = useHeadingSection();
  const artistSection = useArtistSection(shownArtistIds, 'name');
  const getScrollLabel = useScrollLabel('track', 'title');
  const expandSection: ListSection = {
    key: 'expand',
    itemKeys: ['button'],
    rowHeight: SIZES.touchTarget,
    getScrollLabel: () => t('navigation.artists'),
    renderItem: () => (
      <MenuRow
        icon="expand-more"
        title={t('search.showAllArtists', { count: artistIds.length })}
        titleColor="onSurfaceVariant"
        height={SIZES.touchTarget}
        isMultiline={false}
        onPress={() => setExpandedQuery(query)}
      />
    ),
  };
  const sections = [
    artistIds.length > 0 && createHeadingSection(t('navigation.artists')),
    artistSection,
    isCollapsed && expandSection,
    trackIds.length > 0 && createHeadingSection(t('navigation.tracks')),
  ];

  return (
    <TrackList
      trackList={trackList}
      leadingSections={sections.filter((section) => section !== false)}
      getScrollLabel={getScrollLabel}
      resetKey={query}
    />
  );
}
