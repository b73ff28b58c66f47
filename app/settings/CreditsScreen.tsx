import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useI18n } from '@/contexts/I18nContext';
import packageNamesByLicense from '@/legal/packageLicenses.json';

const CREDITED_WORKS = [
  { kind: 'images', icon: 'image', source: 'Fluent Emoji, Microsoft (MIT)' },
  { kind: 'voices', icon: 'mic', source: 'Flite, Carnegie Mellon University' },
  { kind: 'font', icon: 'text', source: 'Inter, The Inter Project Authors (OFL-1.1)' },
  { kind: 'icons', icon: 'shapes', source: 'Ionicons, Ionic (MIT)' },
  { kind: 'languageNames', icon: 'language', source: 'CLDR, Unicode, Inc. (Unicode-3.0)' },
  { kind: 'wordFilter', icon: 'funnel', source: 'naughty-words, Shutterstock (CC-BY-4.0)' },
] as const;

export function CreditsScreen(): ReactElement {
  const { t } = useI18n();

  return (
    <Screen testID="credits-screen" title={t('settings.credits.title')}>
      <SectionHeader title={t('settings.credits.content')} />
      <ListGroup>
        <ListRow
          icon="sparkles"
          title={t('settings.credits.text.title')}
          subtitle={t('settings.credits.text.description')}
        />
        {CREDITED_WORKS.map(({ kind, icon, source }) => (
          <ListRow
            key={kind}
            icon={icon}
            title={t(`settings.credits.${kind}`)}
            subtitle={source}
            subtitleLang="en"
          />
        ))}
      </ListGroup>
      <SectionHeader title={t('settings.credits.software')} />
      <ListGroup>
        {Object.entries(packageNamesByLicense).map(([license, packageNames]) => (
          <ListRow
            key={license}
            title={license}
            titleLang="en"
            subtitle={packageNames.join('\n')}
            subtitleLang="en"
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
