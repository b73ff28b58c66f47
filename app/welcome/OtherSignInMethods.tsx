import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useI18n } from '@/contexts/I18nContext';
import type { Credentials } from '@/domain/credentials';

type OtherSignInMethodsProps = { control: Control<Credentials>; hasPasskeyOption: boolean };

export function OtherSignInMethods({ control, hasPasskeyOption }: OtherSignInMethodsProps): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();
  const email = useWatch({ control, name: 'email' });

  return (
    <>
      <SectionHeader title={t('welcome.otherMethods.title')} />
      <ListGroup>
        <ListRow
          testID="email-code-sign-in"
          icon="mail-outline"
          title={t('welcome.otherMethods.emailCode')}
          onPress={() => navigation.navigate('CodeSignIn', { channel: 'email', email })}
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
