import { zodResolver } from '@hookform/resolvers/zod';
import { getLocales } from 'expo-localization';
import { type Control, useForm } from 'react-hook-form';

import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';
import { getDialingPrefix } from '@/domain/account/phoneNumber';
import { type CodeChannel, type CodeDestination, createDestinationSchema } from '@/domain/account/signInCode';
import { type SignInAction, useSignInAction } from '@/hooks/useSignInAction';
import { requestCode } from '@/stores/account/codeFlows';

interface DestinationFormOptions {
  readonly channel: CodeChannel;
  /** What the user had typed on the previous screen. */
  readonly email?: string;
  readonly onSent: (destination: CodeDestination) => void;
}

export interface DestinationForm extends Pick<SignInAction, 'isRunning' | 'error' | 'clearError'> {
  readonly control: Control<CodeDestination>;
  sendCode(): void;
  /** Continues with a code that was sent earlier. */
  skipSending(): void;
}

export function useDestinationForm({ channel, email = '', onSent }: DestinationFormOptions): DestinationForm {
  const { locale } = useI18n();
  const services = useServices();
  const { runAction, ...action } = useSignInAction();
  const regionCode = getLocales()[0].regionCode ?? '';
  const { control, handleSubmit } = useForm<CodeDestination>({
    resolver: zodResolver(createDestinationSchema(regionCode)),
    defaultValues: { channel, address: channel === 'email' ? email : getDialingPrefix(regionCode) },
  });

  async function sendCode(destination: CodeDestination): Promise<void> {
    await requestCode(services, destination, locale);
    onSent(destination);
  }

  return {
    ...action,
    control,
    sendCode: () => runAction(handleSubmit(sendCode)),
    skipSending: () => runAction(handleSubmit((destination) => onSent(destination))),
  };
}
