import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { ReauthenticationSheet } from '@/components/reauthentication/ReauthenticationSheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useI18n } from '@/contexts/I18nContext';
import { useAppStores } from '@/contexts/StoresContext';
import { foldText } from '@/domain/foldText';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSignInAction } from '@/hooks/useSignInAction';
import { useUserData } from '@/hooks/useUserData';

import { DeletionSummary } from './DeletionSummary';
import { SubscriptionWarning } from './SubscriptionWarning';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useI18n();
  const { accountDeletionStore } = useAppStores();
  const userId = useUserData((state) => state.userId);
  const isOnline = useIsOnline();
  const { isRunning, error, runAction } = useSignInAction();
  const [removesPublishedCourses, setRemovesPublishedCourses] = useState(false);
  const [confirmationText, setConfirmationText] = useState('');
  const [needsReauthentication, setNeedsReauthentication] = useState(false);

  const word = t('deleteAccount.confirmationWord');
  const isConfirmed = foldText(confirmationText.trim()) === foldText(word);

  function deleteAccount(): void {
    Keyboard.dismiss();
    runAction(async () => {
      const status = await accountDeletionStore.getState().deleteAccount(userId, { removesPublishedCourses });
      setNeedsReauthentication(status === 'reauthentication_required');
    });
  }

  return (
    <Screen title={t('deleteAccount.title')}>
      {!isOnline && <OfflineBanner message={t('deleteAccount.offline')} />}
      <DeletionSummary />
      <SubscriptionWarning />
      <Checkbox
        label={t('deleteAccount.publishedCourses.label')}
        description={t('deleteAccount.publishedCourses.description')}
        isChecked={removesPublishedCourses}
        onChange={setRemovesPublishedCourses}
        isDisabled={isRunning}
      />
      {/* Not a fixed footer, so that a small screen shows the warnings above before the confirmation. */}
      {isOnline && error && <Banner tone="danger" message={t('deleteAccount.failed')} />}
      <TextField
        testID="deletion-confirmation-input"
        label={t('deleteAccount.confirmationLabel', { word })}
        value={confirmationText}
        onChangeText={setConfirmationText}
        readOnly={isRunning}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button
        label={t(isRunning ? 'deleteAccount.deleting' : 'deleteAccount.submit')}
        icon="trash-outline"
        variant="danger"
        isLoading={isRunning}
        isDisabled={!isConfirmed || !isOnline}
        onPress={deleteAccount}
      />
      <ReauthenticationSheet
        reason={needsReauthentication ? 'reauthentication_required' : null}
        onClose={() => setNeedsReauthentication(false)}
        onConfirmed={deleteAccount}
      />
    </Screen>
  );
}
