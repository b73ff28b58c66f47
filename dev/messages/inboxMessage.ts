/** A mail or text message that a local server received. */
export interface InboxMessage {
  readonly to: string;
  /** Absent for a text message. */
  readonly subject?: string;
  readonly text: string;
}
