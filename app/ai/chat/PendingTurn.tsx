import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { RADIUS, SPACING } from '@/constants/layout';
import { DURATION_MS } from '@/constants/motion';
import { useI18n } from '@/contexts/I18nContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { ChatInput } from '@/stores/ai/chatStore';

import { Bubble } from './Bubble';
import { UserBubble } from './UserBubble';

const DOT_INDEXES = [0, 1, 2];
const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.25 } },
  animationDuration: DOT_INDEXES.length * DURATION_MS.fast,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function PendingTurn({ input, lang }: { input: ChatInput; lang: string }): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();

  return (
    <View style={styles.turn}>
      {'text' in input && <UserBubble text={input.text} lang={lang} />}
      {'audioBase64' in input && <UserBubble text={t('ai.chat.voiceMessage')} />}
      <Bubble
        variant="reply"
        testID="pending-reply"
        accessible
        accessibilityLabel={t('ai.chat.waiting')}
        aria-busy
        style={styles.dots}
      >
        {DOT_INDEXES.map((index) => (
          <Animated.View
            key={index}
            style={[
              styles.dot,
              !isMotionReduced && { ...PULSE_ANIMATION, animationDelay: index * DURATION_MS.fast },
            ]}
          />
        ))}
      </Bubble>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  turn: { gap: SPACING.md },
  dots: { flexDirection: 'row', gap: 6, paddingVertical: 18 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.full, backgroundColor: colors.textMuted },
}));
