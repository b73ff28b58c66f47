import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, TYPE_SCALE } from '@/constants/typography';
import { useI18n } from '@/contexts/I18nContext';
import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';
import { getTextDirection } from '@/domain/languages';

export type AppTextInputProps = TextInputProps & {
  /** BCP 47 tag of the typed text. Defaults to the interface language. */
  lang?: string;
  ref?: Ref<TextInput>;
};

/** An unframed, themed input that fills its row. */
export function AppTextInput({ lang, style, ...inputProps }: AppTextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { locale } = useI18n();
  const styles = useStyles();
  const direction = getTextDirection(lang ?? locale);

  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE.regular}
      {...inputProps}
      style={[styles.input, { direction, writingDirection: direction }, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    color: colors.text,
    fontFamily: TYPE_SCALE.body.fontFamily,
    fontSize: TYPE_SCALE.body.fontSize,
    // The enclosing field draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
