import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconListItem } from '@/components/IconListItem';
import { AppText } from '@/components/ui/AppText';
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
        <IconListItem key={name} icon={icon}>
          <AppText variant="caption" color="textMuted">
            {t(`backlog.rules.${name}`)}
          </AppText>
        </IconListItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rules: { gap: SPACING.md, padding: SPACING.xs },
});
