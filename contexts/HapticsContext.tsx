import * as Haptics from 'expo-haptics';
import { createContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { useRequiredContext } from './useRequiredContext';

export type HapticKind = 'selection' | 'light' | 'medium' | 'success' | 'warning' | 'error';

type HapticsValue = { playHaptic: (kind: HapticKind) => void };

const HAPTIC_EFFECTS: Record<HapticKind, () => Promise<void>> = {
  // On Android, selectionAsync runs the vibrator for 50 ms, whatever the system's touch feedback setting.
  selection: () =>
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key)
      : Haptics.selectionAsync(),
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

const HapticsContext = createContext<HapticsValue | null>(null);

type HapticsProviderProps = { isEnabled: boolean; children: ReactNode };

export function HapticsProvider({ isEnabled, children }: HapticsProviderProps): ReactElement {
  const value = useMemo(
    (): HapticsValue => ({
      playHaptic: (kind) => {
        if (!isEnabled) return;
        HAPTIC_EFFECTS[kind]().catch((error: unknown) => console.warn(`Haptic "${kind}" failed.`, error));
      },
    }),
    [isEnabled],
  );

  return <HapticsContext value={value}>{children}</HapticsContext>;
}

export function useHaptics(): HapticsValue {
  return useRequiredContext(HapticsContext, 'HapticsProvider');
}
