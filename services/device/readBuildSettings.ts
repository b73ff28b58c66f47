import Constants from 'expo-constants';
import type { FirebaseOptions } from 'firebase/app';
import { Platform } from 'react-native';
import { z } from 'zod';

import { parseSettings } from '@/domain/settings';
import type { AppSettings } from '@/services/appSettings';

const buildSettingsSchema = z.object({
  appVersion: z.string(),
  WORDTIDE_FIREBASE_API_KEY: z.string().min(1),
  WORDTIDE_FIREBASE_APP_ID: z.string().min(1),
  WORDTIDE_FIREBASE_PROJECT_ID: z.string().min(1),
  WORDTIDE_SUPPORT_EMAIL: z.email(),
  WORDTIDE_HIDE_ACCESS_CODES_ON: z.enum(['none', 'ios', 'android', 'all']).default('none'),
});

/** Reads the settings that app.config.js copied from the build's environment. */
export function readBuildSettings(): { firebaseOptions: FirebaseOptions; settings: AppSettings } {
  const { extra, version } = Constants.expoConfig ?? {};
  const values = parseSettings(buildSettingsSchema, { ...extra, appVersion: version });
  return {
    firebaseOptions: {
      apiKey: values.WORDTIDE_FIREBASE_API_KEY,
      appId: values.WORDTIDE_FIREBASE_APP_ID,
      projectId: values.WORDTIDE_FIREBASE_PROJECT_ID,
    },
    settings: {
      appVersion: values.appVersion,
      supportEmail: values.WORDTIDE_SUPPORT_EMAIL,
      isAccessCodeEntryVisible: !['all', Platform.OS].includes(values.WORDTIDE_HIDE_ACCESS_CODES_ON),
    },
  };
}
