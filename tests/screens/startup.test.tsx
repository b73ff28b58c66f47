import path from 'node:path';

import { screen } from '@testing-library/react-native';

import { ROOT_DIRECTORY } from '@/dev/launcher/projectPaths';
import { createTranslate } from '@/locales/createTranslate';
import { launchSignedInApp } from '@/tests/support/app/launchApp';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [{ languageTag: 'de-AT', languageCode: 'de', regionCode: 'AT' }],
}));

// The tests of a file share one module registry, so this test has a file to itself.
test("only the device's interface language is evaluated at start-up", async () => {
  await launchSignedInApp();

  const localesDirectory = path.join(ROOT_DIRECTORY, 'locales');
  const evaluatedPaths = Object.keys(require.cache)
    .filter((modulePath) => modulePath.startsWith(localesDirectory) && modulePath.endsWith('.json'))
    .map((modulePath) => path.relative(localesDirectory, modulePath));
  expect(evaluatedPaths.sort()).toEqual(['de.json', 'languageNames/de.json', 'languageNames/endonyms.json']);
  expect(screen.getByText(createTranslate('de')('home.empty.browseCatalog'))).toBeOnTheScreen();
});
