import type { ReactElement, Ref } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { MAX_FONT_SCALE, TYPE_SCALE, type TextVariant } from '@/constants/typography';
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
const DIRECTION_STYLES: Record<TextDirection, TextStyle> = {
  ltr: { direction: 'ltr', writingDirection: 'ltr' },
  rtl: { direction: 'rtl', writingDirection: 'rtl', letterSpacing: 0 },
};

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
  const isLargeText = variant === 'display' || variant === 'title';

  return (
    <Text
      accessibilityLanguage={language}
      maxFontSizeMultiplier={isLargeText ? MAX_FONT_SCALE.constrained : MAX_FONT_SCALE.regular}
      {...textProps}
      style={[
        TYPE_SCALE[variant],
        DIRECTION_STYLES[getTextDirection(language)],
        { color: colors[color], textAlign: align },
        // iOS does not scale `lineHeight`, so in a frame that rounding made shorter the font drops to 4 pt.
        textProps.adjustsFontSizeToFit && { lineHeight: undefined },
        style,
      ]}
    />
  );
}
