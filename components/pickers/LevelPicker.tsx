import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { OptionCard } from '@/components/ui/OptionCard';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { RADIUS, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useI18n } from '@/contexts/I18nContext';
import { useTheme } from '@/contexts/ThemeContext';
import { CEFR_LEVELS, type Level } from '@/domain/level';

type LevelPickerProps = {
  value: Level | null | undefined;
  onChange: (level: Level) => void;
  variant?: 'cards' | 'compact';
};

const SEGMENTS = CEFR_LEVELS.map((level) => ({ value: level, label: level }));

export function LevelPicker({ value, onChange, variant = 'cards' }: LevelPickerProps): ReactElement {
  const { t } = useI18n();
  const { levelColors } = useTheme();

  if (variant === 'compact') {
    return (
      <FieldFrame hint={value ? t(`common.levels.${value}.name`) : undefined}>
        <SegmentedControl
          accessibilityLabel={t('common.level')}
          options={SEGMENTS}
          value={value}
          onChange={onChange}
        />
      </FieldFrame>
    );
  }

  return (
    <View accessibilityRole="radiogroup" accessibilityLabel={t('common.level')} style={styles.cards}>
      {CEFR_LEVELS.map((level) => (
        <OptionCard
          key={level}
          title={t(`common.levels.${level}.name`)}
          description={t(`common.levels.${level}.description`)}
          leading={
            <View style={[styles.levelTile, { backgroundColor: levelColors[level].background }]}>
              <AppText
                variant="bodyStrong"
                maxFontSizeMultiplier={MAX_FONT_SCALE.constrained}
                style={{ color: levelColors[level].foreground }}
              >
                {level}
              </AppText>
            </View>
          }
          isSelected={level === value}
          onPress={() => onChange(level)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.sm },
  levelTile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 44,
    height: 44,
    borderRadius: RADIUS.sm,
  },
});
