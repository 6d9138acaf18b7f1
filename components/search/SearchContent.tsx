import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import type { QueryResults } from '@/hooks/useSearchResults';
import type { TrackListController } from '@/hooks/useTrackList';
import type { VoiceSearch } from '@/hooks/useVoiceSearch';

import { SearchResultList } from './SearchResultList';

interface SearchContentProps {
  results: QueryResults;
  trackList: TrackListController;
  voiceSearch: VoiceSearch;
  onClear: () => void;
}

export function SearchContent({
  results,
  trackList,
  voiceSearch,
  onClear,
}: SearchContentProps): ReactElement {
  const { t } = useTranslation();
  const { query, trackIds, artistIds } = results;

  if (voiceSearch.isListening) {
    return (
      <EmptyState
        icon="mic"
        title={t('search.listening')}
        message={t('search.listeningMessage')}
        action={{ label: t('common.cancel'), variant: 'tonal', onPress: voiceSearch.stopListening }}
      />
    );
  }
  if (query === '') {
    return (
      <EmptyState
        icon="search"
        title={t('search.promptTitle')}
        message={t('search.promptMessage')}
      />
    );
  }
  if (trackIds.length === 0 && artistIds.length === 0) {
    return (
      <EmptyState
        icon="search-off"
        title={t('search.noResults', { query })}
        message={t('search.noResultsMessage')}
        action={{ label: t('search.newSearch'), variant: 'tonal', onPress: onClear }}
      />
    );
  }
  return <SearchResultList results={results} trackList={trackList} />;
}
