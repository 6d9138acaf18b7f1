import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Spinner } from '@/components/ui/Spinner';
import { useFormatters } from '@/contexts/FormattersContext';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { useRescan } from '@/hooks/useRescan';
import { useScanState } from '@/hooks/useStores';

import { SettingRow } from './SettingRow';

export function RescanSetting(): ReactElement {
  const { t } = useTranslation();
  const { formatElapsedTime } = useFormatters();
  const rescanLibrary = useRescan();
  const currentTimeMs = useCurrentTimeMs();
  const isScanning = useScanState(({ phase }) => phase !== 'idle');
  const lastScanAtMs = useScanState((state) => state.lastScanAtMs);
  const lastScanText =
    lastScanAtMs === null
      ? t('settings.neverScanned')
      : t('settings.lastScan', { elapsedTime: formatElapsedTime(currentTimeMs - lastScanAtMs) });

  return (
    <SettingRow
      icon="refresh"
      title={t('settings.rescan')}
      subtitle={isScanning ? t('settings.scanning') : lastScanText}
      aria-busy={isScanning}
      onPress={rescanLibrary}
      {...(isScanning && { detail: <Spinner aria-hidden /> })}
    />
  );
}
