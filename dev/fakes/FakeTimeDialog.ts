import type { TimeOfDay } from '@/domain/timeOfDay';
import type { TimeDialog } from '@/services/timeDialog';

export class FakeTimeDialog implements TimeDialog {
  /** The user's answer. Null cancels. */
  pickedTime: TimeOfDay | null = null;

  async pickTime(): Promise<TimeOfDay | null> {
    return this.pickedTime;
  }
}
