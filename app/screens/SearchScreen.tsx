import { useRef, useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ScreenProps } from '@/app/navigation/routes';
import { LibraryGate } from '@/components/library/LibraryGate';
import { DetailLayout } from '@/components/navigation/DetailLayout';
import { SearchBar } from '@/components/search/SearchBar';
import { SearchContent } from '@/components/search/SearchContent';
import { SelectionBar } from '@/components/tracks/SelectionBar';
import { useSearchResults } from '@/hooks/useSearchResults';
import { useTrackList } from '@/hooks/useTrackList';
import { useVoiceSearch } from '@/hooks/useVoiceSearch';

export function SearchScreen({ route }: ScreenProps<'Search'>): ReactElement {
  const insets = useSafeAreaInsets();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState(route.params?.query ?? '');
  const [appliedParams, setAppliedParams] = useState(route.params);
  const voiceSearch = useVoiceSearch(setText);
  const results = useSearchResults(text.trim());
  const trackList = useTrackList({
    origin: results ? { type: 'search', query: results.query } : null,
    trackIds: results?.trackIds,
  });

  // "Playing from" can return to this screen with an earlier query.
  if (route.params !== appliedParams) {
    setAppliedParams(route.params);
    setText(route.params?.query ?? text);
  }

  function clearText(): void {
    setText('');
    inputRef.current?.focus();
  }

  const header = trackList.isSelecting ? (
    <SelectionBar trackList={trackList} />
  ) : (
    <SearchBar
      inputRef={inputRef}
      text={text}
      voiceSearch={voiceSearch}
      onChangeText={setText}
      onClear={clearText}
    />
  );

  return (
    <DetailLayout header={header}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={insets.top}
        style={styles.content}
      >
        <LibraryGate>
          {results && (
            <SearchContent
              results={results}
              trackList={trackList}
              voiceSearch={voiceSearch}
              onClear={clearText}
            />
          )}
        </LibraryGate>
      </KeyboardAvoidingView>
    </DetailLayout>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
