import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { loadAsync } from 'expo-font';
import { getLocales } from 'expo-localization';
import type { i18n as I18n } from 'i18next';
import type { StoreApi } from 'zustand/vanilla';

import { FONT_FAMILIES } from '@/constants/tokens';
import type { ErrorReporter } from '@/core/errors/errorReporter';
import { createI18n } from '@/locales/createI18n';
import { resolveLanguage, type Language } from '@/locales/languages';
import type { Services } from '@/services/services';
import { loadAppearanceStore, type Appearance } from '@/store/appearanceStore';

export interface InterfaceResources {
  appearanceStore: StoreApi<Appearance>;
  i18n: I18n;
}

const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.medium]: Inter_500Medium,
  [FONT_FAMILIES.semiBold]: Inter_600SemiBold,
  [FONT_FAMILIES.bold]: Inter_700Bold,
  ...MaterialIcons.font,
};

/** Loads what the first frame needs: the fonts, the theme and the language. Never rejects. */
export async function loadInterface(
  { keyValueStorage, appLifecycle }: Pick<Services, 'keyValueStorage' | 'appLifecycle'>,
  errorReporter: ErrorReporter,
): Promise<InterfaceResources> {
  const fontsLoaded = loadAsync(FONT_SOURCES).catch((error: unknown) =>
    errorReporter.logError('loadFonts', error),
  );
  const appearanceStore = await loadAppearanceStore(keyValueStorage, errorReporter);
  const getLanguage = (): Language =>
    resolveLanguage(
      appearanceStore.getState().language,
      getLocales().map(({ languageTag }) => languageTag),
    );
  let language = getLanguage();
  const i18n = await createI18n(language);

  const applyLanguage = (): void => {
    if (language === getLanguage()) return;
    language = getLanguage();
    void i18n.changeLanguage(language);
  };
  appearanceStore.subscribe(applyLanguage);
  // The system language can change while the app is in the background.
  appLifecycle.subscribe(applyLanguage);

  await fontsLoaded;
  return { appearanceStore, i18n };
}
