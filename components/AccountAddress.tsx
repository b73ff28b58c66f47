import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { useAuthSession } from '@/hooks/useAuthSession';

/** The signed-in user's e-mail address or phone number, which runs left to right in every interface language. */
export function AccountAddress(textProps: Pick<AppTextProps, 'variant' | 'color'>): ReactElement | null {
  const { user } = useAuthSession();
  const address = user?.email ?? user?.phoneNumber;
  if (!address) return null;

  return (
    <AppText {...textProps} lang="en" accessibilityLabel={address} style={styles.address}>
      {/* The zero-width space makes a long address wrap before its domain. */}
      {address.replace('@', '\u200B@')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  address: { alignSelf: 'flex-start', maxWidth: '100%' },
});
