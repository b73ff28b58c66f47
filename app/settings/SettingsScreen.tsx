import type { ReactElement } from 'react';

import { SubscriptionCard } from '@/components/access/SubscriptionCard';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';

import { AboutSection } from './AboutSection';
import { AccountCard } from './AccountCard';
import { AccountSection } from './AccountSection';
import { AppearanceSection } from './AppearanceSection';
import { DataSection } from './DataSection';
import { LearningSection } from './LearningSection';
import { SoundSection } from './SoundSection';

export function SettingsScreen(): ReactElement {
  const { t } = useI18n();
  const { appVersion } = useServices().settings;

  return (
    <Screen testID="settings-screen" title={t('home.profile')}>
      <AccountCard />
      <SectionHeader title={t('settings.sections.learning')} />
      <LearningSection />
      <SectionHeader title={t('settings.sections.subscription')} />
      <SubscriptionCard />
      <SectionHeader title={t('settings.sections.sound')} />
      <SoundSection />
      <SectionHeader title={t('settings.sections.appearance')} />
      <AppearanceSection />
      <SectionHeader title={t('settings.sections.data')} />
      <DataSection />
      <SectionHeader title={t('settings.sections.about')} />
      <AboutSection />
      <SectionHeader title={t('settings.sections.account')} />
      <AccountSection />
      <AppText variant="caption" color="textMuted" align="center">
        {t('settings.version', { version: appVersion })}
      </AppText>
    </Screen>
  );
}
