import { useFonts } from 'expo-font';
import { getLocales } from 'expo-localization';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';

import { FONT_ASSETS } from '@/constants/fonts';
import { ServicesContext } from '@/contexts/ServicesContext';
import { AppStoresContext } from '@/contexts/StoresContext';
import type { Services } from '@/services/services';
import { type AppStores, loadAppStores } from '@/stores/loadAppStores';

import { RootNavigator } from './navigation/RootNavigator';
import { UiProviders } from './UiProviders';

// RootNavigator hides the splash screen once it has a screen to show.
void preventAutoHideAsync();

export function App({ services }: { readonly services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [appStores, setAppStores] = useState<AppStores | null>(null);

  useEffect(() => {
    const disposeController = new AbortController();
    const deviceLanguageTags = getLocales().map((locale) => locale.languageTag);
    void loadAppStores(services, deviceLanguageTags, disposeController.signal).then(setAppStores);
    return () => disposeController.abort();
  }, [services]);

  // After a font error, text renders in the system font.
  if (!appStores || !(areFontsLoaded || fontError)) return null;

  return (
    <ServicesContext value={services}>
      <AppStoresContext value={appStores}>
        <UiProviders>
          <RootNavigator />
        </UiProviders>
      </AppStoresContext>
    </ServicesContext>
  );
}
