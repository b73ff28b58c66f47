import type { TimeOfDay } from '@/domain/timeOfDay';

/** The system's time dialog. iOS has none: its picker is a view. */
export interface TimeDialog {
  /** Resolves to null if the user cancels. */
  pickTime(initialTime: TimeOfDay): Promise<TimeOfDay | null>;
}
