import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailLayout } from '@/components/navigation/DetailLayout';
import { ReadOnlyList } from '@/components/settings/ReadOnlyList';

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: packages = [] } = useQuery({
    queryKey: ['licenses'],
    queryFn: async () => (await import('@/constants/licenses.json')).default,
    throwOnError: true,
  });

  return (
    <DetailLayout title={t('about.licenses')}>
      <ReadOnlyList
        label={t('about.licenses')}
        items={packages.map(({ name, license, copyright }) => ({
          title: name,
          caption: license,
          text: copyright,
        }))}
      />
    </DetailLayout>
  );
}
