import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useI18n } from '@/contexts/I18nContext';

export function OtherSignInMethods({ hasPasskeyOption }: { hasPasskeyOption: boolean }): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader title={t('welcome.otherMethods.title')} />
      <ListGroup>
        <ListRow
          testID="email-code-sign-in"
          icon="mail-outline"
          title={t('welcome.otherMethods.emailCode')}
          onPress={() => navigation.navigate('CodeSignIn', { channel: 'email' })}
        />
        <ListRow
          testID="phone-code-sign-in"
          icon="call-outline"
          title={t('welcome.otherMethods.phone')}
          onPress={() => navigation.navigate('CodeSignIn', { channel: 'phone' })}
        />
        {hasPasskeyOption && (
          <ListRow
            testID="passkey-sign-in"
            icon="finger-print"
            title={t('welcome.otherMethods.passkey')}
            onPress={() => navigation.navigate('PasskeySignIn')}
          />
        )}
      </ListGroup>
    </>
  );
}
