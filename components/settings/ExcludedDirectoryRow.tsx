import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CollapsibleButton } from '@/components/library/CollapsibleButton';
import { getParentPath } from '@/core/library/paths';
import { useDirectoryExclusion } from '@/hooks/useDirectoryExclusion';
import { useDirectoryLabels } from '@/hooks/useDirectoryLabels';

import { SettingRow } from './SettingRow';

export function ExcludedDirectoryRow({ directoryPath }: { directoryPath: string }): ReactElement {
  const { t } = useTranslation();
  const { getDirectoryName, getDirectoryLocation } = useDirectoryLabels();
  const setExcluded = useDirectoryExclusion();
  const name = getDirectoryName(directoryPath);

  return (
    <SettingRow
      icon="folder-off"
      title={name}
      // The spaces let a long path wrap between its segments.
      subtitle={getDirectoryLocation(getParentPath(directoryPath)).replaceAll('/', ' / ')}
      trailing={
        <CollapsibleButton
          variant="text"
          icon="visibility"
          label={t('excludedDirectories.include')}
          aria-label={t('excludedDirectories.includeNamed', { name })}
          onPress={() => setExcluded(directoryPath, false)}
        />
      }
    />
  );
}
