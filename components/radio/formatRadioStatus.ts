import type { TFunction } from 'i18next';

import type { ActiveRadioState } from '@/hooks/useNowPlaying';

export function formatRadioStatus(
  t: TFunction,
  { status, bufferProgress }: ActiveRadioState,
): string {
  return status === 'error'
    ? t('notices.streamUnavailable')
    : t(`radio.status.${status}`, { progress: bufferProgress });
}
