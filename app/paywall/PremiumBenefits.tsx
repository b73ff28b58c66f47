import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconListItem } from '@/components/IconListItem';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';

const BENEFITS = ['courses', 'ai', 'offline'] as const;

export function PremiumBenefits(): ReactElement {
  const { t } = useI18n();

  return (
    <View style={styles.list}>
      {BENEFITS.map((benefit) => (
        <IconListItem key={benefit} icon="checkmark-circle">
          <AppText>{t(`paywall.benefits.${benefit}`)}</AppText>
        </IconListItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, padding: SPACING.xs },
});
