import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Logo } from '@/components/Logo';
import { LanguageSheet } from '@/components/pickers/LanguageSheet';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Entrance } from '@/components/ui/Entrance';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { useAppStores } from '@/contexts/StoresContext';
import type { CredentialsMode } from '@/domain/credentials';
import { UI_LANGUAGES } from '@/domain/languages';
import { useAuthSession } from '@/hooks/useAuthSession';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { usePreferences } from '@/hooks/usePreferences';
import { ENDONYMS } from '@/locales/languageNames';

import { WelcomeIllustration } from './WelcomeIllustration';

export function LandingView({
  onSelectMode,
}: {
  onSelectMode: (mode: CredentialsMode) => void;
}): ReactElement {
  const { t, locale } = useI18n();
  const { changeUiLanguage } = usePreferences();
  const { isAuthSessionExpired } = useAuthSession();
  const { isAccountDeleted } = useStore(useAppStores().accountDeletionStore);
  const isLargeText = useIsLargeText();
  const [isLanguageSheetVisible, setIsLanguageSheetVisible] = useState(false);

  return (
    <Screen
      testID="welcome-screen"
      footer={
        <>
          <Button label={t('welcome.createAccount')} onPress={() => onSelectMode('register')} />
          <Button
            testID="welcome-sign-in"
            label={t('welcome.haveAccount')}
            variant="secondary"
            onPress={() => onSelectMode('signIn')}
          />
        </>
      }
    >
      <View style={styles.topBar}>
        <View style={styles.brand}>
          <Logo size={36} />
          <AppText variant="heading">{t('common.appName')}</AppText>
        </View>
        <Chip
          icon="globe-outline"
          label={ENDONYMS[locale]}
          accessibilityLabel={`${t('welcome.language')}: ${ENDONYMS[locale]}`}
          onPress={() => setIsLanguageSheetVisible(true)}
        />
      </View>
      {isAccountDeleted && <Banner tone="success" message={t('deleteAccount.done')} />}
      {isAuthSessionExpired && !isAccountDeleted && (
        <Banner tone="warning" message={t('welcome.sessionExpired')} />
      )}
      <View style={styles.content}>
        {!isLargeText && <WelcomeIllustration />}
        <Entrance index={4} style={styles.introduction}>
          <AppText accessibilityRole="header" variant="display" align="center">
            {t('welcome.headline')}
          </AppText>
          <AppText color="textMuted" align="center">
            {t('welcome.tagline')}
          </AppText>
        </Entrance>
      </View>
      <LanguageSheet
        title={t('welcome.language')}
        languages={UI_LANGUAGES}
        value={locale}
        onChange={changeUiLanguage}
        isVisible={isLanguageSheetVisible}
        onClose={() => setIsLanguageSheetVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  topBar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xl },
  introduction: { width: '100%', maxWidth: 320, gap: SPACING.md },
});
