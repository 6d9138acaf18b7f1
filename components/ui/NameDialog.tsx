import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import { validateName, type NameError } from '@/core/names';

import { FormDialog } from './FormDialog';
import { TextField } from './TextField';

interface NameDialogProps {
  title: string;
  submitLabel: string;
  /** The current name in a rename. It does not count as a duplicate. */
  initialName?: string;
  existingNames: readonly string[];
  /** Receives a valid, trimmed name. Resolving to false keeps the dialog open with its text. */
  onSubmit: (name: string) => Promise<boolean>;
  onClose: () => void;
}

export function NameDialog({
  initialName = '',
  existingNames,
  onSubmit,
  ...dialogProps
}: NameDialogProps): ReactElement {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const [nameError, setNameError] = useState<NameError | null>(null);
  const isSubmitted = useRef(false);

  const changeName = (nextName: string): void => {
    setName(nextName);
    setNameError(null);
  };
  const submitName = async (): Promise<void> => {
    if (isSubmitted.current) return;
    const otherNames = existingNames.filter((existingName) => existingName !== initialName);
    const error = validateName(name, otherNames);
    setNameError(error);
    if (error) return;

    isSubmitted.current = true;
    if (await onSubmit(name.trim())) dialogProps.onClose();
    else isSubmitted.current = false;
  };

  return (
    <FormDialog
      {...dialogProps}
      hasUnsavedInput={name.trim() !== initialName}
      onSubmit={() => void submitName()}
    >
      <TextField
        label={t('form.name')}
        value={name}
        errorMessage={nameError && t(`form.nameError.${nameError}`, { maxLength: MAX_NAME_LENGTH })}
        autoFocus
        selectTextOnFocus={name === initialName}
        enterKeyHint="done"
        onChangeText={changeName}
        onSubmitEditing={() => void submitName()}
      />
    </FormDialog>
  );
}
