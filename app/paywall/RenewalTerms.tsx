import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LegalLinks } from '@/components/legal/LegalLinks';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';

export function RenewalTerms(): ReactElement {
  const { t } = useI18n();
  return (
    <View style={styles.terms}>
      <AppText variant="caption" color="textMuted" align="center">
        {t('paywall.renewalTerms')}
      </AppText>
      <LegalLinks />
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { gap: SPACING.xs, paddingHorizontal: SPACING.sm },
});
