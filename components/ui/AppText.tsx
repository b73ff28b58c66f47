import type { ReactElement, Ref } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { getMaxFontScale, TYPE_SCALE, type TextVariant } from '@/constants/typography';
import { useI18n } from '@/contexts/I18nContext';
import { useTheme } from '@/contexts/ThemeContext';
import { getTextDirection, type TextDirection } from '@/domain/languages';

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center';
  /** BCP 47 tag of the text. Defaults to the interface language. */
  lang?: string;
  ref?: Ref<Text>;
};

// Android aligns text by `direction` and iOS by `writingDirection`. Letter spacing breaks Arabic joining.
export const DIRECTION_STYLES: Record<TextDirection, TextStyle> = {
  ltr: { direction: 'ltr', writingDirection: 'ltr' },
  rtl: { direction: 'rtl', writingDirection: 'rtl', letterSpacing: 0 },
};

/** `textTransform` ignores the text's language, so it would drop the dot of a Turkish i and keep Greek accents. */
const SPECIAL_CASING_LANGUAGES = ['el', 'tr'];

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  lang,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const { locale } = useI18n();
  const language = lang ?? locale;

  return (
    <Text
      accessibilityLanguage={language}
      // The strategy of iOS's own labels. React Native's default is "none".
      lineBreakStrategyIOS="standard"
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...textProps}
      style={[
        TYPE_SCALE[variant],
        DIRECTION_STYLES[getTextDirection(language)],
        { color: colors[color], textAlign: align },
        SPECIAL_CASING_LANGUAGES.includes(language) && { textTransform: 'none' },
        // iOS does not scale `lineHeight`, so in a frame that rounding made shorter the font drops to 4 pt.
        textProps.adjustsFontSizeToFit && { lineHeight: undefined },
        style,
      ]}
    />
  );
}
