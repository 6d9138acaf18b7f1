import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '@/components/library/MenuButton';
import { HeaderBar } from '@/components/navigation/HeaderBar';
import { HeaderTitle } from '@/components/navigation/HeaderTitle';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { TrackListController } from '@/hooks/useTrackList';
import { useTrackSourceActions } from '@/hooks/useTrackSourceActions';

import { SelectionSheet } from './SelectionSheet';

interface SelectionBarProps {
  trackList: TrackListController;
  extraActions?: readonly SheetAction[];
}

/** Replaces a screen's header in the selection mode. Each action ends the mode. */
export function SelectionBar({ trackList, extraActions = [] }: SelectionBarProps): ReactElement {
  const { t } = useTranslation();
  const { playSource } = useTrackSourceActions();
  const { selectedKeys, getSelectedTrackIds, selectAll, clearSelection } = trackList;

  const playSelection = (): void => {
    void playSource({ type: 'selection', trackIds: getSelectedTrackIds() });
    clearSelection();
  };

  return (
    <HeaderBar>
      <IconButton icon="close" label={t('selection.clear')} onPress={clearSelection} />
      <HeaderTitle
        title={t('selection.count', { count: selectedKeys.length })}
        variant={useIsNarrow() ? 'rowTitle' : 'detailTitle'}
      />
      <IconButton icon="play-arrow" label={t('selection.play')} onPress={playSelection} />
      <IconButton icon="select-all" label={t('selection.selectAll')} onPress={selectAll} />
      <MenuButton
        renderSheet={(close) => (
          <SelectionSheet
            trackIds={getSelectedTrackIds()}
            extraActions={extraActions}
            onAction={clearSelection}
            onClose={close}
          />
        )}
      />
    </HeaderBar>
  );
}
