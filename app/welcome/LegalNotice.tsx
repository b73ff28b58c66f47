import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';

const DOCUMENTS = ['terms', 'privacy'] as const;

export function LegalNotice(): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();

  return (
    <View style={styles.notice}>
      <AppText variant="caption" color="textMuted" align="center">
        {t('welcome.legal.notice')}
      </AppText>
      <View style={styles.links}>
        {DOCUMENTS.map((document) => (
          <Button
            key={document}
            label={t(`welcome.legal.${document}`)}
            variant="ghost"
            size="compact"
            onPress={() => navigation.navigate('LegalDocument', { document })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: 'auto', paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
