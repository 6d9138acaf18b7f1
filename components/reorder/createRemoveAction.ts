import type { EntryId } from '@/core/playlists/entryList';
import type { EntryEditor } from '@/hooks/entryEditor';

import type { SheetAction } from '../ui/ActionSheet';

export function createRemoveAction(
  { removeLabel, removeEntries }: Pick<EntryEditor, 'removeLabel' | 'removeEntries'>,
  entryIds: readonly EntryId[],
): SheetAction {
  return {
    icon: 'playlist-remove',
    label: removeLabel,
    isDestructive: true,
    onPress: () => removeEntries(entryIds),
  };
}
