import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { getScenarioIcon, getScenarioTitle } from '@/app/ai/scenarioLabels';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { SCENARIO_IDS, type ScenarioId } from '@/domain/ai/scenarios';

/** At the default text size. Larger text or a narrow screen leaves room for one column. */
const MIN_TILE_WIDTH = 156;

type ScenarioGridProps = {
  /** Null is the user's own scenario. */
  value: ScenarioId | null;
  onChange: (scenarioId: ScenarioId | null) => void;
};

export function ScenarioGrid({ value, onChange }: ScenarioGridProps): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();

  return (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel={t('ai.conversation.scenario')}
      style={styles.grid}
    >
      {[...SCENARIO_IDS, null].map((scenarioId) => {
        const isSelected = scenarioId === value;
        return (
          <Touchable
            key={scenarioId ?? 'own'}
            accessibilityRole="radio"
            aria-checked={isSelected}
            onPress={() => onChange(scenarioId)}
            style={[
              styles.tile,
              { flexBasis: MIN_TILE_WIDTH * Math.max(1, fontScale) },
              isSelected && styles.selected,
            ]}
          >
            <Icon name={isSelected ? 'checkmark-circle' : getScenarioIcon(scenarioId)} color="accent" />
            <AppText variant="captionStrong" style={styles.title}>
              {getScenarioTitle(scenarioId, t)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  title: { flex: 1 },
}));
