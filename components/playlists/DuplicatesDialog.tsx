import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../ui/Dialog';

interface DuplicatesDialogProps {
  playlistName: string;
  duplicateCount: number;
  onSkip: () => void;
  onAdd: () => void;
  onClose: () => void;
}

export function DuplicatesDialog({
  playlistName,
  duplicateCount,
  onSkip,
  onAdd,
  onClose,
}: DuplicatesDialogProps): ReactElement {
  const { t } = useTranslation();
  const submitChoice = (onChoose: () => void): void => {
    onClose();
    onChoose();
  };

  return (
    <Dialog
      title={t('playlists.duplicatesTitle', { name: playlistName })}
      message={t('playlists.duplicatesMessage', { count: duplicateCount })}
      actions={[
        { label: t('playlists.addDuplicates'), onPress: () => submitChoice(onAdd) },
        {
          label: t('playlists.skipDuplicates'),
          variant: 'filled',
          onPress: () => submitChoice(onSkip),
        },
      ]}
      onClose={onClose}
    />
  );
}
