import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';

const RULES = [
  { name: 'oldestFirst', icon: 'hourglass-outline' },
  { name: 'included', icon: 'layers-outline' },
  { name: 'newPaused', icon: 'pause-circle-outline' },
] as const;

export function PlanRules(): ReactElement {
  const { t } = useI18n();

  return (
    <View style={styles.rules}>
      {RULES.map(({ name, icon }) => (
        <View key={name} style={styles.rule}>
          <Icon name={icon} size={20} color="accent" />
          <AppText variant="caption" color="textMuted" style={styles.text}>
            {t(`backlog.rules.${name}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rules: { gap: SPACING.md, padding: SPACING.xs },
  rule: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
