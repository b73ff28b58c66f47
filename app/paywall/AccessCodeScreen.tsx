import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { useHaptics } from '@/contexts/HapticsContext';
import { useI18n } from '@/contexts/I18nContext';
import { useUserStores } from '@/contexts/StoresContext';
import { useToast } from '@/contexts/ToastContext';
import { accessCodeFormSchema, REDEMPTION_REFUSALS } from '@/domain/billing/accessCode';
import { useIsOnline } from '@/hooks/useIsOnline';

import { FieldIntroduction } from './FieldIntroduction';

const ERROR_TYPES = [...REDEMPTION_REFUSALS, 'request_failed'] as const;

export function AccessCodeScreen({ navigation }: ScreenProps<'AccessCode'>): ReactElement {
  const { t } = useI18n();
  const { showToast } = useToast();
  const { playHaptic } = useHaptics();
  const { billingStore } = useUserStores();
  const isOnline = useIsOnline();
  const {
    control,
    handleSubmit,
    setError,
    formState: { isSubmitting },
  } = useForm({ resolver: zodResolver(accessCodeFormSchema), defaultValues: { code: '' } });

  async function redeemCode({ code }: { code: string }): Promise<void> {
    const { redeemAccessCode } = billingStore.getState();
    const status = await redeemAccessCode(code).catch(() => 'request_failed' as const);
    if (status === 'redeemed') {
      showToast(t('paywall.code.redeemed'), { tone: 'success' });
      if (navigation.isFocused()) navigation.goBack();
    } else {
      playHaptic('error');
      setError('code', { type: status });
    }
  }

  function submitForm(): void {
    if (isOnline && !isSubmitting) void handleSubmit(redeemCode)();
  }

  return (
    <Screen
      testID="access-code-screen"
      leading="back"
      footer={
        <Button
          label={t('paywall.code.action')}
          isLoading={isSubmitting}
          isDisabled={!isOnline}
          onPress={submitForm}
        />
      }
    >
      <FieldIntroduction icon="ticket" title={t('paywall.code.title')} message={t('paywall.code.message')}>
        <FormTextField
          testID="access-code-input"
          control={control}
          name="code"
          label={t('paywall.code.label')}
          hint={t('paywall.code.hint')}
          errorMessages={Object.fromEntries(
            ERROR_TYPES.map((type) => [type, t(`paywall.code.errors.${type}`)]),
          )}
          lang="en"
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          keyboardType="ascii-capable"
          returnKeyType="go"
          submitBehavior="submit"
          onSubmitEditing={submitForm}
        />
        {!isOnline && <OfflineBanner />}
      </FieldIntroduction>
    </Screen>
  );
}
