import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useHaptics } from '@/contexts/HapticsContext';
import { useI18n } from '@/contexts/I18nContext';
import { useToast } from '@/contexts/ToastContext';
import { createAccessContext } from '@/domain/access';
import { listActiveEntitlements } from '@/domain/billing/accessStatus';
import { isCatalogWide } from '@/domain/entitlement';
import { useUserData } from '@/hooks/useUserData';

/**
 * Returns to the previous screen once the user gains the catalog or `courseId`, whether by a purchase, a restore,
 * a code, a pending payment that was approved, or another device.
 */
export function useCloseOnNewAccess(courseId: string | undefined): void {
  const { t } = useI18n();
  const { showToast } = useToast();
  const { playHaptic } = useHaptics();
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  const entitlements = useUserData(
    useShallow((data) =>
      listActiveEntitlements(createAccessContext(data, data.now)).filter(
        (entitlement) => isCatalogWide(entitlement) || entitlement.courseId === courseId,
      ),
    ),
  );
  const [initialIds] = useState(() => new Set(entitlements.map(({ id }) => id)));
  const newEntitlement = entitlements.find(({ id }) => !initialIds.has(id));

  const closePaywall = useEffectEvent(() => {
    playHaptic('success');
    showToast(t(newEntitlement?.courseId ? 'paywall.unlocked.course' : 'paywall.unlocked.catalog'), {
      tone: 'success',
    });
    navigation.goBack();
  });

  const shouldClose = isFocused && newEntitlement !== undefined;
  useEffect(() => {
    if (shouldClose) closePaywall();
  }, [shouldClose]);
}
