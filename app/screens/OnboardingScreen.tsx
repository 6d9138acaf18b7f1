import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useImportAction } from '@/components/library/useImportAction';
import { OnboardingLayout } from '@/components/onboarding/OnboardingLayout';
import { Button } from '@/components/ui/Button';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useSetting } from '@/hooks/useStores';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const { library, errorReporter } = useRuntime();
  const [, setOnboardingComplete] = useSetting('isOnboardingComplete');
  const importAction = useImportAction();

  const requestPermission = (): void => {
    library
      .requestPermission()
      .catch((error: unknown) => errorReporter.logError('requestPermission', error));
  };
  const startImport = (): void => {
    setOnboardingComplete(true);
    importAction?.onPress();
  };

  return importAction ? (
    <OnboardingLayout topics={['import', 'fileSharing', 'privacy']}>
      <Button label={importAction.label} onPress={startImport} style={styles.mainButton} />
      <Button
        variant="text"
        label={t('onboarding.skipImport')}
        onPress={() => setOnboardingComplete(true)}
      />
    </OnboardingLayout>
  ) : (
    <OnboardingLayout topics={['directories', 'permission', 'privacy']}>
      <Button
        label={t('onboarding.allowAccess')}
        onPress={requestPermission}
        style={styles.mainButton}
      />
    </OnboardingLayout>
  );
}

const styles = StyleSheet.create({
  mainButton: { minHeight: 64 },
});
