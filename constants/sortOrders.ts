/** The fields by which each list can be sorted. The first one is the default. */
export const SORT_FIELDS = {
  directorySort: ['fileName', 'title', 'trackNumber', 'dateAdded'],
  trackSort: ['title', 'artist', 'dateAdded'],
  albumSort: ['title', 'artist', 'year', 'dateAdded'],
  artistSort: ['name', 'trackCount'],
} as const;

export const SORT_DIRECTIONS = ['ascending', 'descending'] as const;

export type SortDirection = (typeof SORT_DIRECTIONS)[number];
export type SortSettingKey = keyof typeof SORT_FIELDS;
export type SortField<Key extends SortSettingKey> = (typeof SORT_FIELDS)[Key][number];

export interface SortOrder<Key extends SortSettingKey> {
  field: SortField<Key>;
  direction: SortDirection;
}

export type SortOrders = { [Key in SortSettingKey]: SortOrder<Key> };
