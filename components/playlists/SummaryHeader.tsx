import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/contexts/FormattersContext';
import type { BrowsableTrackSource } from '@/core/library/trackSource';
import { useTotalDurationMs } from '@/hooks/useTotalDurationMs';

import { DetailHeader } from '../library/DetailHeader';
import { joinDetails } from '../library/joinDetails';

interface SummaryHeaderProps {
  trackSource: BrowsableTrackSource;
  trackCount: number;
  title: string;
  artwork: ReactNode;
  children?: ReactNode;
}

export function SummaryHeader({ trackCount, ...headerProps }: SummaryHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatTotalDuration } = useFormatters();
  const durationMs = useTotalDurationMs(headerProps.trackSource);
  const summary = joinDetails([
    t('common.trackCount', { count: trackCount }),
    durationMs && formatTotalDuration(durationMs),
  ]);

  return <DetailHeader {...headerProps} summary={summary} />;
}
