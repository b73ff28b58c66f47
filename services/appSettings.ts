/** Deployment settings that screens read. */
export interface AppSettings {
  readonly appVersion: string;
  readonly supportEmail: string;
  /** False on a platform whose store objects to access codes. */
  readonly isAccessCodeEntryVisible: boolean;
}
