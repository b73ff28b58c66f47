import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { Card } from '@/domain/card';
import { isBackRedundant } from '@/domain/cardDisplay';
import type { UserCourse } from '@/domain/course';

import { AppText } from '@/components/ui/AppText';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';

const MIN_TEXT_WIDTH = 92;

type CardRowProps = Omit<TouchableProps, 'children' | 'style'> & {
  card: Card;
  course: UserCourse;
  isHighlighted: boolean;
  leading?: ReactNode;
  /** Shown beside the text, or below it when both do not fit. */
  status?: ReactNode;
  /** A button, which stays outside the row's pressable area so that screen readers reach it. */
  action?: ReactNode;
};

export function CardRow({
  card,
  course,
  isHighlighted,
  leading,
  status,
  action,
  ...touchableProps
}: CardRowProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();

  return (
    <View style={[styles.frame, isHighlighted && styles.highlighted]}>
      <Touchable testID="card-row" {...touchableProps} style={styles.pressableArea}>
        {leading}
        <View style={styles.content}>
          <View style={[styles.sides, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
            <AppText
              testID="card-row-front"
              variant="bodyStrong"
              lang={course.langTo}
              numberOfLines={2}
              style={styles.side}
            >
              {card.front}
            </AppText>
            {!isBackRedundant(card, course) && (
              <AppText
                variant="caption"
                color="textMuted"
                lang={course.langFrom}
                numberOfLines={2}
                style={styles.side}
              >
                {card.back}
              </AppText>
            )}
          </View>
          {status}
        </View>
      </Touchable>
      {!!action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  highlighted: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  pressableArea: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 64,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  sides: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start' },
  side: { maxWidth: '100%' },
  action: { marginStart: -SPACING.sm, marginEnd: SPACING.xs },
}));
