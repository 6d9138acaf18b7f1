import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput } from 'react-native';

import { BackButton } from '@/components/navigation/BackButton';
import { HeaderBar } from '@/components/navigation/HeaderBar';
import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { IconButton } from '@/components/ui/IconButton';
import { Surface } from '@/components/ui/Surface';
import { MAX_BAR_FONT_SCALE, RADIUS, SIZES, SPACING, TYPOGRAPHY } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';
import type { VoiceSearch } from '@/hooks/useVoiceSearch';

interface SearchBarProps {
  inputRef: Ref<TextInput>;
  text: string;
  voiceSearch: VoiceSearch;
  onChangeText: (text: string) => void;
  onClear: () => void;
}

const MAX_QUERY_LENGTH = 200;

export function SearchBar({
  inputRef,
  text,
  voiceSearch: { isListening, startListening, stopListening },
  onChangeText,
  onClear,
}: SearchBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark, isRightToLeft } = useTheme();
  const styles = useStyles();

  return (
    <HeaderBar>
      <BackButton />
      <Surface tone="surfaceHigh" radius={RADIUS.full} style={styles.field}>
        <TextInput
          ref={inputRef}
          role="searchbox"
          aria-label={t('navigation.search')}
          placeholder={t('search.placeholder')}
          value={text}
          onChangeText={(nextText) => {
            stopListening();
            onChangeText(nextText);
          }}
          autoFocus={text === ''}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={MAX_QUERY_LENGTH}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          selectionHandleColor={colors.primary}
          style={[styles.input, { textAlign: isRightToLeft ? 'right' : 'left' }]}
        />
        {text !== '' && <IconButton icon="close" label={t('search.clear')} onPress={onClear} />}
        {isListening ? (
          <IconButton
            icon="mic"
            tone="primary"
            color="onPrimary"
            label={t('search.stopListening')}
            onPress={stopListening}
          />
        ) : (
          <IconButton
            icon="mic"
            label={t('search.voice')}
            onPress={() => {
              Keyboard.dismiss();
              void startListening();
            }}
          />
        )}
      </Surface>
    </HeaderBar>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { flex: 1, flexDirection: 'row', marginEnd: SPACING.md - SPACING.xs },
  input: {
    flex: 1,
    minWidth: 0,
    height: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    // The caret shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.onSurface,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
}));
