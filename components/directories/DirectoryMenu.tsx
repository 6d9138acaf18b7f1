import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useImportAction } from '@/components/library/useImportAction';
import { useRescanAction } from '@/components/library/useRescanAction';
import { TrackSourceSheet } from '@/components/tracks/TrackSourceSheet';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { useAppNavigation } from '@/contexts/AppNavigationContext';
import { useSetting } from '@/hooks/useStores';

import { DirectorySheet } from './DirectorySheet';

interface DirectoryMenuProps {
  directoryPath: string;
  /** The top level stands for all the music, and cannot be excluded. */
  isTopLevel?: boolean;
  onClose: () => void;
}

/** The menu of a directory's own screen: the actions of its row, and those of the view. */
export function DirectoryMenu({
  directoryPath,
  isTopLevel = false,
  onClose,
}: DirectoryMenuProps): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const [showsFileNames, setShowsFileNames] = useSetting('showsFileNames');
  const fileNameAction: SheetAction = {
    icon: showsFileNames ? 'title' : 'description',
    label: t(showsFileNames ? 'folders.showTitles' : 'folders.showFileNames'),
    onPress: () => setShowsFileNames(!showsFileNames),
  };
  const viewActions = [fileNameAction, useImportAction(), useRescanAction()];
  const sheetProps = { extraActions: viewActions.filter((action) => action !== null), onClose };

  return isTopLevel ? (
    <TrackSourceSheet
      trackSource={{ type: 'directory', directoryPath }}
      title={t('library.allMusic')}
      {...sheetProps}
    />
  ) : (
    <DirectorySheet directoryPath={directoryPath} onExclude={goBack} {...sheetProps} />
  );
}
