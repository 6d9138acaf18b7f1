import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, RADIUS, SPACING, TYPOGRAPHY } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';

import { createThemedStyles } from './createThemedStyles';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  errorMessage?: string | null;
  ref?: Ref<TextInput>;
}

export function TextField({ label, errorMessage, ...inputProps }: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const validColor = isFocused ? 'primary' : 'onSurfaceVariant';
  const color = errorMessage ? 'error' : validColor;
  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" color={color}>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(errorMessage)}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        selectionHandleColor={colors.primary}
        // The field keeps the focus, so that rejected text can be corrected.
        submitBehavior="submit"
        // react-native-web does not know submitBehavior.
        blurOnSubmit={false}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          isFocused && styles.focused,
          { borderColor: colors[color], outlineColor: colors[color] },
        ]}
      />
      {errorMessage ? (
        <Text role="alert" accessibilityLiveRegion="polite" variant="secondary" color="error">
          {errorMessage}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  input: {
    minHeight: 56,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    color: colors.onSurface,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  focused: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -2 },
}));
