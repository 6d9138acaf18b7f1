import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { BAND_COUNTS } from '@/core/equalizer/bands';
import { useSetting } from '@/hooks/useStores';

import { WrappingRow } from './WrappingRow';

export function BandCountSelector(): ReactElement {
  const { t } = useTranslation();
  const [bandCount, setBandCount] = useSetting('eqBandCount');

  return (
    <WrappingRow role="radiogroup" aria-label={t('equalizer.bands')}>
      {BAND_COUNTS.map((count) => (
        <Chip
          key={count}
          label={t('equalizer.bandCount', { count })}
          isSelected={count === bandCount}
          onPress={() => setBandCount(count)}
        />
      ))}
    </WrappingRow>
  );
}
