import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LegalLinks } from './LegalLinks';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';

export function LegalNotice(): ReactElement {
  const { t } = useI18n();

  return (
    <View style={styles.notice}>
      <AppText variant="caption" color="textMuted" align="center">
        {t('welcome.legal.notice')}
      </AppText>
      <LegalLinks />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: 'auto', paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
