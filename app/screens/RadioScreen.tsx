import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { DetailLayout } from '@/components/navigation/DetailLayout';
import { StationDialog } from '@/components/radio/StationDialog';
import { StationRow } from '@/components/radio/StationRow';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { useOverlay } from '@/contexts/OverlayContext';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useStations } from '@/hooks/useStations';

export function RadioScreen(): ReactElement {
  const { t } = useTranslation();
  const { showOverlay } = useOverlay();
  const isConnected = useIsConnected();
  const stations = useStations();
  const addAction = {
    icon: 'add',
    label: t('radio.addStation'),
    onPress: (): void => showOverlay((close) => <StationDialog onClose={close} />),
  } as const;

  return (
    <DetailLayout title={t('navigation.radio')} actions={<IconButton {...addAction} />}>
      {!isConnected && <Banner icon="cloud-off" message={t('radio.offline')} />}
      {stations?.length === 0 ? (
        <EmptyState
          icon="radio"
          title={t('radio.emptyTitle')}
          message={t('radio.emptyMessage')}
          action={addAction}
        />
      ) : (
        <FlatList data={stations} renderItem={({ item }) => <StationRow station={item} />} />
      )}
    </DetailLayout>
  );
}
