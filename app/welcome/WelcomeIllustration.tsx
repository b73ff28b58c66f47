import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Entrance } from '@/components/ui/Entrance';
import { RADIUS, SPACING } from '@/constants/layout';
import { LIGHT_THEME } from '@/constants/theme';
import { useI18n } from '@/contexts/I18nContext';
import { createThemedStyles, ThemeProvider, useTheme } from '@/contexts/ThemeContext';

const WIDTH = 288;
const CARD_AREA_HEIGHT = 248;

const GREETING_CARDS = [
  { text: 'Bonjour', lang: 'fr', tone: 'info', translateX: -60, translateY: 4, rotate: '-9deg' },
  { text: 'Ciao', lang: 'it', tone: 'warning', translateX: 66, translateY: 84, rotate: '8deg' },
  { text: 'Hola', lang: 'es', tone: 'accent', translateX: -60, translateY: 138, rotate: '-3deg' },
] as const;

/** One arc for each interval between reviews, which grow as a word is remembered. */
const INTERVAL_PATH = 'M8 52Q22 28 36 52Q63 12 90 52Q130 -4 170 52Q225 -24 280 52';
const REVIEW_POSITIONS = [8, 36, 90, 170, 280];

/** In a shorter window the arcs would push the tagline below the buttons. */
const MIN_WINDOW_HEIGHT_FOR_ARCS = 800;

export function WelcomeIllustration(): ReactElement {
  const { colors } = useTheme();
  const { getLanguageName } = useI18n();
  const styles = useStyles();
  const hasIntervalArcs = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_ARCS;

  return (
    <View aria-hidden style={styles.illustration}>
      <ThemeProvider preference="light">
        {GREETING_CARDS.map(({ text, lang, tone, translateX, translateY, rotate }, index) => (
          <Entrance key={lang} index={index} style={styles.cardAnchor}>
            <View
              style={[
                styles.card,
                {
                  backgroundColor: LIGHT_THEME.tones[tone].background,
                  transform: [{ translateX }, { translateY }, { rotate }],
                },
              ]}
            >
              <AppText variant="label" color={tone} allowFontScaling={false}>
                {getLanguageName(lang)}
              </AppText>
              <AppText variant="title" lang={lang} allowFontScaling={false}>
                {text}
              </AppText>
            </View>
          </Entrance>
        ))}
      </ThemeProvider>
      {hasIntervalArcs && (
        <Entrance index={GREETING_CARDS.length}>
          <Svg width={WIDTH} height={60}>
            <Path
              d={INTERVAL_PATH}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2}
              strokeDasharray="1 6"
              strokeLinecap="round"
            />
            {REVIEW_POSITIONS.map((position) => (
              <Circle key={position} cx={position} cy={52} r={5} fill={colors.accent} />
            ))}
          </Svg>
        </Entrance>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  illustration: { width: WIDTH, alignItems: 'center', paddingTop: CARD_AREA_HEIGHT },
  cardAnchor: { position: 'absolute', top: 0 },
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 156,
    height: 104,
    gap: SPACING.xs,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.medium,
  },
}));
