import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { UI_LANGUAGES, type UiLanguage } from '@/domain/languages';
import { usePreferences } from '@/hooks/usePreferences';
import { useProfileUpdate } from '@/hooks/useProfileUpdate';

import { LanguageRow } from './LanguageRow';

const THEMES = ['system', 'light', 'dark'] as const;

export function AppearanceSection(): ReactElement {
  const { t } = useI18n();
  const preferences = usePreferences();
  const updateProfile = useProfileUpdate();

  async function saveUiLanguage(uiLang: UiLanguage): Promise<void> {
    // The profile is written first, because a change of layout direction restarts the app.
    await updateProfile({ uiLang });
    await preferences.changeUiLanguage(uiLang);
  }

  return (
    <ListGroup>
      <LanguageRow
        icon="language"
        title={t('settings.uiLang')}
        languages={UI_LANGUAGES}
        value={preferences.uiLang}
        onChange={saveUiLanguage}
      />
      <View>
        <ListRow icon="contrast" title={t('settings.theme.title')} />
        <SegmentedControl
          accessibilityLabel={t('settings.theme.title')}
          options={THEMES.map((theme) => ({ value: theme, label: t(`settings.theme.${theme}`) }))}
          value={preferences.theme}
          onChange={(theme) => preferences.updatePreferences({ theme })}
          style={styles.themes}
        />
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  themes: { margin: SPACING.lg, marginTop: 0 },
});
