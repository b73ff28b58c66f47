import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { colors } = useTheme();
  const { t } = useI18n();

  return (
    <View
      accessible
      aria-busy
      accessibilityRole="progressbar"
      accessibilityLabel={message ?? t('common.loading')}
      style={styles.container}
    >
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      {!!message && (
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
});
