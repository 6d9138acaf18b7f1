import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { NameDialog } from '@/components/ui/NameDialog';
import { useOverlay } from '@/contexts/OverlayContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { deleteCustomPreset, saveCustomPreset } from '@/core/equalizer/customPresets';
import type { EqPresets, PresetChoice } from '@/hooks/useEqPresets';
import { useSaveAction } from '@/hooks/useSaveAction';

import { WrappingRow } from './WrappingRow';

export function PresetActions({ presets, activePreset }: EqPresets): ReactElement {
  const { t } = useTranslation();
  const { showOverlay } = useOverlay();
  const runtime = useRuntime();
  const save = useSaveAction();

  const showSaveDialog = (): void =>
    showOverlay((close) => (
      <NameDialog
        title={t('equalizer.saveAsCustom')}
        submitLabel={t('common.save')}
        existingNames={presets.map(({ name }) => name)}
        onSubmit={(name) => save('saveCustomPreset', () => saveCustomPreset(runtime, name))}
        onClose={close}
      />
    ));
  const showDeleteDialog = ({ id, name }: PresetChoice): void =>
    showOverlay((close) => (
      <ConfirmDialog
        title={t('common.deleteTitle', { name })}
        message={t('equalizer.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => void save('deleteCustomPreset', () => deleteCustomPreset(runtime, id))}
        onClose={close}
      />
    ));

  return (
    <WrappingRow>
      <Button
        variant="tonal"
        icon="bookmark-add"
        label={t('equalizer.saveAsCustom')}
        onPress={showSaveDialog}
      />
      {activePreset?.isBuiltIn === false && (
        <Button
          variant="text"
          icon="delete-outline"
          label={t('equalizer.deletePreset')}
          onPress={() => showDeleteDialog(activePreset)}
        />
      )}
    </WrappingRow>
  );
}
