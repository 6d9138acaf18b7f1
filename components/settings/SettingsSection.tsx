import type { PropsWithChildren, ReactElement } from 'react';

import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';

export function SettingsSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>{children}</RowGroup>
    </>
  );
}
