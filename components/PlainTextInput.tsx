import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../theme/ThemeScope';
import { getMaxFontScale, TEXT_STYLES } from '../theme/typography';

export interface PlainTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

// No lineHeight: it shifts the text of a single-line input on iOS.
const { fontFamily, fontSize } = TEXT_STYLES.body;

/** A TextInput in the theme's type and colours, with no frame. */
export function PlainTextInput({ style, ...inputProps }: PlainTextInputProps) {
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={getMaxFontScale('body')}
      style={[{ fontFamily, fontSize, color: colors.textPrimary }, style]}
      {...inputProps}
    />
  );
}
