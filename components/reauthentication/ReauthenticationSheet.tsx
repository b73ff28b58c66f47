import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { useI18n } from '@/contexts/I18nContext';
import type { ReauthenticationReason } from '@/domain/account/signInMethods';
import { useSheetTarget } from '@/hooks/useSheetTarget';

import { ReauthenticationForm } from './ReauthenticationForm';

interface ReauthenticationSheetProps {
  /** The sheet is visible while this is not null. */
  readonly reason: ReauthenticationReason | null;
  readonly onClose: () => void;
  /** Follows `onClose`. Not called if the user closed the sheet while a credential was being checked. */
  readonly onConfirmed: () => void;
}

/** Asks the signed-in user for any of their credentials. None of them can switch to another account. */
export function ReauthenticationSheet({
  reason,
  onClose,
  onConfirmed,
}: ReauthenticationSheetProps): ReactElement | null {
  const { t } = useI18n();
  const sheet = useSheetTarget(reason);
  if (!sheet) return null;

  function finishReauthentication(): void {
    if (reason === null) return;
    onClose();
    onConfirmed();
  }

  return (
    <BottomSheet
      isVisible={sheet.isVisible}
      onClose={onClose}
      title={t(`signIn.reauthentication.${sheet.target}.title`)}
    >
      <ReauthenticationForm key={sheet.key} reason={sheet.target} onConfirmed={finishReauthentication} />
    </BottomSheet>
  );
}
