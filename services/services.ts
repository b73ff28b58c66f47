import type { AiHistory } from './aiHistory';
import type { AppSettings } from './appSettings';
import type { AudioPlayer } from './audioPlayer';
import type { Auth } from './auth';
import type { Backend } from './backend';
import type { Billing } from './billing';
import type { Catalog } from './catalog';
import type { Clock } from './clock';
import type { DocumentPicker } from './documentPicker';
import type { FileStorage } from './fileStorage';
import type { KeyValueStorage } from './keyValueStorage';
import type { LayoutDirection } from './layoutDirection';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { Passkeys } from './passkeys';
import type { Recorder } from './recorder';
import type { Sharing } from './sharing';
import type { Sqlite } from './sqlite';
import type { SyncBackend } from './syncBackend';
import type { TextToSpeech } from './textToSpeech';
import type { TimeDialog } from './timeDialog';
import type { UserDocuments } from './userDocuments';

export interface DeviceServices {
  readonly audioPlayer: AudioPlayer;
  readonly clock: Clock;
  readonly createUuid: () => string;
  readonly documentPicker: DocumentPicker;
  readonly fileStorage: FileStorage;
  readonly keyValueStorage: KeyValueStorage;
  readonly layoutDirection: LayoutDirection;
  readonly network: Network;
  readonly notifications: Notifications;
  readonly passkeys: Passkeys;
  readonly recorder: Recorder;
  readonly sharing: Sharing;
  readonly sqlite: Sqlite;
  readonly textToSpeech: TextToSpeech;
  readonly timeDialog: TimeDialog;
}

export interface RemoteServices {
  readonly aiHistory: AiHistory;
  readonly auth: Auth;
  readonly backend: Backend;
  readonly catalog: Catalog;
  readonly syncBackend: SyncBackend;
  readonly userDocuments: UserDocuments;
}

/** Everything outside the app. An entry point builds it and passes it to App. */
export interface Services extends DeviceServices, RemoteServices {
  readonly billing: Billing;
  readonly settings: AppSettings;
}
