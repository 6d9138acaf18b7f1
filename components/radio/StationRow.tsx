import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/components/library/joinDetails';
import { RowMenuButton } from '@/components/list/RowMenuButton';
import { SwipeableRow } from '@/components/reorder/SwipeableRow';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatters } from '@/contexts/FormattersContext';
import { useOverlay } from '@/contexts/OverlayContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { RadioState } from '@/core/radio/radioState';
import type { RadioStation } from '@/database/schema/radioStations';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { useStationActions } from '@/hooks/useStations';
import { usePlaybackState } from '@/hooks/useStores';

import { formatRadioStatus } from './formatRadioStatus';
import { StationDialog } from './StationDialog';

const STATUS_ICONS: Record<RadioState['status'], IconName> = {
  idle: 'radio',
  buffering: 'graphic-eq',
  playing: 'graphic-eq',
  paused: 'pause',
  stalled: 'cloud-off',
  error: 'error-outline',
};

export function StationRow({ station }: { station: RadioStation }): ReactElement {
  const { t } = useTranslation();
  const { formatElapsedTime } = useFormatters();
  const { showOverlay } = useOverlay();
  const { playback } = useRuntime();
  const { removeStation } = useStationActions();
  const nowMs = useCurrentTimeMs();
  const activeRadio = usePlaybackState(({ radio }) =>
    radio.status !== 'idle' && radio.station.id === station.id ? radio : null,
  );

  const { name, lastPlayedAtMs } = station;
  const { host } = new URL(station.url);
  const lastPlayedText =
    lastPlayedAtMs && t('radio.lastPlayed', { time: formatElapsedTime(nowMs - lastPlayedAtMs) });
  const details = activeRadio ? [formatRadioStatus(t, activeRadio), host] : [host, lastPlayedText];

  const editAction: SheetAction = {
    icon: 'edit',
    label: t('common.edit'),
    onPress: () => showOverlay((close) => <StationDialog station={station} onClose={close} />),
  };
  const deleteAction: SheetAction = {
    icon: 'delete',
    label: t('common.delete'),
    isDestructive: true,
    onPress: () => removeStation(station),
  };
  const showActions = (): void =>
    showOverlay((close) => (
      <ActionSheet
        title={name}
        subtitle={host}
        leading={<IconTile icon="radio" />}
        actions={[editAction, deleteAction]}
        onClose={close}
      />
    ));

  return (
    <SwipeableRow startAction={editAction} endAction={deleteAction}>
      <ListRow
        title={name}
        subtitle={joinDetails(details)}
        titleColor={activeRadio ? 'primary' : undefined}
        isMultiline
        leading={
          <IconTile
            icon={STATUS_ICONS[activeRadio?.status ?? 'idle']}
            isHighlighted={activeRadio !== null}
          />
        }
        trailing={<RowMenuButton name={name} onPress={showActions} />}
        onPress={() => playback.playStation(station)}
        onLongPress={showActions}
      />
    </SwipeableRow>
  );
}
