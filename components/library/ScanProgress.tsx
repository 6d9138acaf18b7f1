import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useScanState } from '@/hooks/useStores';

/** A rescan that finds no change ends sooner, and should not move the rows under a finger. */
const LISTING_BANNER_DELAY_MS = 500;

export function ScanProgress(): ReactElement | null {
  const { t } = useTranslation();
  const { phase, readFileCount, totalFileCount } = useScanState((state) => state);

  if (phase === 'starting' || phase === 'idle') return null;
  if (phase === 'listingFiles' || totalFileCount === 0) return <ListingBanner />;

  return (
    <Banner
      message={t('library.readingTags')}
      detail={t('library.scanProgress', { readCount: readFileCount, totalCount: totalFileCount })}
      progress={readFileCount / totalFileCount}
    />
  );
}

function ListingBanner(): ReactElement | null {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), LISTING_BANNER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return <Banner icon="sync" message={t('library.listingFiles')} isHidden={!isVisible} />;
}
