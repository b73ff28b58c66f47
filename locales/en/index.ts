import access from './access.json';
import ai from './ai.json';
import backlog from './backlog.json';
import cardBrowser from './cardBrowser.json';
import catalog from './catalog.json';
import common from './common.json';
import courseEditor from './courseEditor.json';
import deleteAccount from './deleteAccount.json';
import downloads from './downloads.json';
import exportMessages from './export.json';
import home from './home.json';
import importMessages from './import.json';
import myCourses from './myCourses.json';
import onboarding from './onboarding.json';
import passkeys from './passkeys.json';
import paywall from './paywall.json';
import publishing from './publishing.json';
import reminders from './reminders.json';
import reports from './reports.json';
import settings from './settings.json';
import shell from './shell.json';
import signIn from './signIn.json';
import statistics from './statistics.json';
import study from './study.json';
import sync from './sync.json';
import welcome from './welcome.json';

export const en = {
  access,
  ai,
  backlog,
  cardBrowser,
  catalog,
  common,
  courseEditor,
  deleteAccount,
  downloads,
  export: exportMessages,
  home,
  import: importMessages,
  myCourses,
  onboarding,
  passkeys,
  paywall,
  publishing,
  reminders,
  reports,
  settings,
  shell,
  signIn,
  statistics,
  study,
  sync,
  welcome,
};
