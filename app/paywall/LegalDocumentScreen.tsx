import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';
import privacy from '@/legal/privacyPolicy.json';
import terms from '@/legal/termsOfUse.json';

const DOCUMENTS = { terms, privacy };

export function LegalDocumentScreen({ route }: ScreenProps<'LegalDocument'>): ReactElement {
  const { t, locale, formatDate } = useI18n();
  const { supportEmail } = useServices().settings;
  const { lang, updatedOn, sections } = DOCUMENTS[route.params.document];

  return (
    <Screen
      testID="legal-document-screen"
      title={t(`welcome.legal.${route.params.document}`)}
      subtitle={t('paywall.legal.updated', { date: formatDate(updatedOn, 'medium') })}
    >
      {locale !== lang && <Banner icon="language" message={t('paywall.legal.englishOnly')} />}
      {sections.map(({ heading, paragraphs }) => (
        <View key={heading} style={styles.section}>
          <AppText accessibilityRole="header" variant="subheading" lang={lang}>
            {heading}
          </AppText>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} selectable color="textMuted" lang={lang}>
              {paragraph.replaceAll('%{supportEmail}', () => supportEmail)}
            </AppText>
          ))}
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.md },
});
