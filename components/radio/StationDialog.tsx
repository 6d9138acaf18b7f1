import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { FormDialog } from '@/components/ui/FormDialog';
import { TextField } from '@/components/ui/TextField';
import { MAX_NAME_LENGTH, MAX_STREAM_URL_LENGTH } from '@/constants/limits';
import type { StationErrors, StationInput } from '@/core/radio/stations';
import { useSaveAction } from '@/hooks/useSaveAction';
import { useStationActions } from '@/hooks/useStations';

interface StationDialogProps {
  /** Omitted for a new station. */
  station?: StationInput;
  onClose: () => void;
}

const EMPTY_INPUT: StationInput = { name: '', url: '' };

export function StationDialog({
  station = EMPTY_INPUT,
  onClose,
}: StationDialogProps): ReactElement {
  const { t } = useTranslation();
  const { submitStation } = useStationActions();
  const save = useSaveAction();
  const urlInputRef = useRef<TextInput>(null);
  const [input, setInput] = useState(station);
  const [errors, setErrors] = useState<StationErrors>({ name: null, url: null });

  const changeField = (field: keyof StationErrors, text: string): void => {
    setInput({ ...input, [field]: text });
    setErrors({ ...errors, [field]: null });
  };
  const submitInput = (): void =>
    void save('saveStation', async () => {
      const inputErrors = await submitStation(input);
      if (inputErrors) setErrors(inputErrors);
      else onClose();
    });

  return (
    <FormDialog
      title={t(station.id ? 'radio.editStation' : 'radio.addStation')}
      submitLabel={t('common.save')}
      hasUnsavedInput={input.name !== station.name || input.url !== station.url}
      onSubmit={submitInput}
      onClose={onClose}
    >
      <TextField
        label={t('form.name')}
        value={input.name}
        errorMessage={
          errors.name && t(`form.nameError.${errors.name}`, { maxLength: MAX_NAME_LENGTH })
        }
        autoFocus
        enterKeyHint="next"
        onChangeText={(text) => changeField('name', text)}
        onSubmitEditing={() => urlInputRef.current?.focus()}
      />
      <TextField
        ref={urlInputRef}
        label={t('radio.url')}
        value={input.url}
        errorMessage={
          errors.url && t(`radio.urlError.${errors.url}`, { maxLength: MAX_STREAM_URL_LENGTH })
        }
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={(text) => changeField('url', text)}
        onSubmitEditing={submitInput}
      />
    </FormDialog>
  );
}
