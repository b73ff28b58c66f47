import { useNavigation } from '@react-navigation/native';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useDialog } from '@/contexts/DialogContext';
import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';

export function AboutSection(): ReactElement {
  const { t } = useI18n();
  const { showAlert } = useDialog();
  const navigation = useNavigation();
  const { appVersion, supportEmail } = useServices().settings;

  async function contactSupport(): Promise<void> {
    const subject = encodeURIComponent(t('settings.version', { version: appVersion }));
    try {
      await openURL(`mailto:${supportEmail}?subject=${subject}`);
    } catch {
      await showAlert({
        title: t('settings.support.title'),
        message: t('settings.support.noMailApp', { email: supportEmail }),
      });
    }
  }

  return (
    <ListGroup>
      <ListRow
        icon="mail"
        tone="neutral"
        title={t('settings.support.title')}
        subtitle={supportEmail}
        onPress={contactSupport}
      />
      <ListRow
        icon="shield-checkmark"
        tone="neutral"
        title={t('welcome.legal.privacy')}
        onPress={() => navigation.navigate('LegalDocument', { document: 'privacy' })}
      />
      <ListRow
        icon="document-text"
        tone="neutral"
        title={t('welcome.legal.terms')}
        onPress={() => navigation.navigate('LegalDocument', { document: 'terms' })}
      />
      <ListRow
        icon="heart"
        tone="neutral"
        title={t('settings.credits.title')}
        onPress={() => navigation.navigate('Credits')}
      />
    </ListGroup>
  );
}
