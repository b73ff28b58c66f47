import packageManifest from '@/package.json';
import type { AppSettings } from '@/services/appSettings';

export const DEV_APP_SETTINGS: AppSettings = {
  appVersion: packageManifest.version,
  supportEmail: 'support@wordtide.test',
  isAccessCodeEntryVisible: true,
};
