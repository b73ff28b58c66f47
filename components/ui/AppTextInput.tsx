import { useContext, useEffect, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { DURATION_MS } from '@/constants/motion';
import { MAX_FONT_SCALE, TYPE_SCALE } from '@/constants/typography';
import { useI18n } from '@/contexts/I18nContext';
import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';
import { getTextDirection } from '@/domain/languages';

import { ModalIdContext } from './modalStack';

export type AppTextInputProps = TextInputProps & {
  /** BCP 47 tag of the typed text. Defaults to the interface language. */
  lang?: string;
  ref?: Ref<TextInput>;
};

/** An unframed, themed input that fills its row. */
export function AppTextInput({
  lang,
  autoFocus = false,
  ref,
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { locale } = useI18n();
  const styles = useStyles();
  const direction = getTextDirection(lang ?? locale);
  // Unlike Text, a native input takes its alignment from the device and never mirrors `textAlign`.
  const textAlign = direction === 'rtl' ? 'right' : 'left';
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current);

  // Android opens no keyboard for an input that takes the focus before its modal's window has it.
  const isInModal = useContext(ModalIdContext) !== undefined;
  const isAutoFocusDeferred = autoFocus && isInModal && Platform.OS === 'android';
  useEffect(() => {
    if (!isAutoFocusDeferred) return undefined;
    const timer = setTimeout(() => inputRef.current?.focus(), DURATION_MS.normal);
    return (): void => clearTimeout(timer);
  }, [isAutoFocusDeferred]);

  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE.regular}
      {...inputProps}
      ref={inputRef}
      autoFocus={autoFocus && !isAutoFocusDeferred}
      style={[styles.input, { direction, writingDirection: direction, textAlign }, style]}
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
