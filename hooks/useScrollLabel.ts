import type { SortField } from '@/constants/sortOrders';
import { useFormatters } from '@/contexts/FormattersContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { getInitial, OTHER_INITIAL } from '@/core/library/getInitial';
import type { RecordsByType, RecordType } from '@/core/library/recordLoaders';
import type { Formatters } from '@/locales/formatters';

interface SortFieldsByType {
  track: SortField<'trackSort' | 'directorySort'> | 'year';
  album: SortField<'albumSort'>;
  artist: SortField<'artistSort'>;
}

type LabelFunctions = {
  [Type in RecordType]: Record<
    SortFieldsByType[Type],
    (record: RecordsByType[Type], formatters: Formatters) => string | number | null
  >;
};

const LABEL_FUNCTIONS: LabelFunctions = {
  track: {
    title: (track) => getInitial(track.title),
    artist: (track) => getInitial(track.artist),
    fileName: (track) => getInitial(track.fileName),
    trackNumber: (track) => track.trackNumber,
    year: (track) => track.year,
    dateAdded: (track, { formatMonth }) => formatMonth(track.addedAtMs),
  },
  album: {
    title: (album) => getInitial(album.title),
    artist: (album) => getInitial(album.artist),
    year: (album) => album.year,
    dateAdded: (album, { formatMonth }) => formatMonth(album.addedAtMs),
  },
  artist: {
    name: (artist) => getInitial(artist.name),
    trackCount: (artist, { formatNumber }) => formatNumber(artist.trackCount),
  },
};

/** Returns the function that labels a record in the fast-scroll bubble. It never rejects. */
export function useScrollLabel<Type extends RecordType>(
  type: Type,
  sortField: SortFieldsByType[Type],
): (id: number) => Promise<string> {
  const { recordLoaders, errorReporter } = useRuntime();
  const formatters = useFormatters();

  return async (id) => {
    const record = await recordLoaders[type](id).catch((error: unknown) => {
      errorReporter.logError('loadScrollLabel', error);
      return null;
    });
    const label = record === null ? null : LABEL_FUNCTIONS[type][sortField](record, formatters);
    return String(label ?? OTHER_INITIAL);
  };
}
