import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogProvider } from '@/components/ui/DialogProvider';
import { ToastProvider } from '@/components/ui/ToastProvider';
import { HapticsProvider } from '@/contexts/HapticsContext';
import { I18nProvider } from '@/contexts/I18nContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { usePreferences } from '@/hooks/usePreferences';

export function UiProviders({ children }: PropsWithChildren): ReactElement {
  const { theme, uiLang, isHapticsEnabled } = usePreferences();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider preference={theme}>
          <I18nProvider locale={uiLang}>
            <HapticsProvider isEnabled={isHapticsEnabled}>
              <ToastProvider>
                <DialogProvider>{children}</DialogProvider>
              </ToastProvider>
            </HapticsProvider>
          </I18nProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
