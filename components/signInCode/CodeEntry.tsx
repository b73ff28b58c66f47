import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/layout';
import { FONT_FAMILY, MAX_FONT_SCALE, TYPE_SCALE } from '@/constants/typography';
import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import {
  CODE_LENGTH,
  type CodeDestination,
  normalizeCode,
  RESEND_DELAY_MS,
} from '@/domain/account/signInCode';
import { useSignInAction } from '@/hooks/useSignInAction';
import { requestCode } from '@/stores/account/codeFlows';

import { useCountdown } from './useCountdown';

interface CodeEntryProps {
  /** Where a code has just been sent. */
  readonly destination: CodeDestination;
  /** Rejects if the code is refused. */
  readonly onSubmit: (code: string) => Promise<void>;
}

/** The code field, which submits at its last digit, and the button that sends a new code. */
export function CodeEntry({ destination, onSubmit }: CodeEntryProps): ReactElement {
  const { t, locale } = useI18n();
  const { showToast } = useToast();
  const services = useServices();
  const verification = useSignInAction();
  const resending = useSignInAction();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_MS);
  const [code, setCode] = useState('');

  function submitCode(value: string): void {
    if (value.length === CODE_LENGTH) verification.runAction(() => onSubmit(value));
  }

  function changeCode(text: string): void {
    const nextCode = normalizeCode(text);
    // A seventh digit leaves the code unchanged, and must not spend another attempt on it.
    if (nextCode === code) return;
    setCode(nextCode);
    verification.clearError();
    submitCode(nextCode);
  }

  async function resendCode(): Promise<void> {
    await requestCode(services, destination, locale);
    setCode('');
    verification.clearError();
    restartCountdown();
    showToast(t('signIn.code.resent'), { tone: 'success' });
  }

  return (
    <>
      <TextField
        testID="code-input"
        label={t('signIn.code.label')}
        hint={t(`signIn.${destination.channel}.codeHint`)}
        error={verification.error?.text}
        value={code}
        onChangeText={changeCode}
        onSubmitEditing={() => submitCode(code)}
        lang="en"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        maxFontSizeMultiplier={MAX_FONT_SCALE.constrained}
        style={styles.input}
      />
      <Button
        label={t('common.continue')}
        isLoading={verification.isRunning}
        isDisabled={code.length < CODE_LENGTH}
        onPress={() => submitCode(code)}
      />
      {resending.error && <Banner tone="danger" message={resending.error.text} />}
      {remainingSeconds > 0 ? (
        <AppText variant="caption" color="textMuted" align="center" style={styles.countdown}>
          {t('signIn.code.resendIn', { seconds: remainingSeconds })}
        </AppText>
      ) : (
        <Button
          label={t('signIn.code.resend')}
          variant="ghost"
          size="compact"
          isLoading={resending.isRunning}
          onPress={() => resending.runAction(resendCode)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: SPACING.md, fontVariant: ['tabular-nums'] },
  input: {
    fontFamily: FONT_FAMILY.semiBold,
    fontSize: TYPE_SCALE.title.fontSize,
    fontVariant: ['tabular-nums'],
    letterSpacing: SPACING.md,
    textAlign: 'center',
  },
});
