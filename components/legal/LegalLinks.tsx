import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '@/contexts/I18nContext';

import { Button } from '@/components/ui/Button';

const DOCUMENTS = ['terms', 'privacy'] as const;

export function LegalLinks(): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      {DOCUMENTS.map((document) => (
        <Button
          key={document}
          label={t(`welcome.legal.${document}`)}
          variant="ghost"
          size="compact"
          onPress={() => navigation.navigate('LegalDocument', { document })}
          style={styles.link}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { maxWidth: '100%' },
});
