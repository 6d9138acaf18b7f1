import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormattersContext } from '@/contexts/FormattersContext';
import { createFormatters } from '@/locales/formatters';

export function FormattersProvider({ children }: PropsWithChildren): ReactElement {
  const { t, i18n } = useTranslation();
  const formatters = useMemo(() => createFormatters(t, i18n.language), [t, i18n.language]);

  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}
