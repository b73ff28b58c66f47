import { getUtcTimeOfDay, toUtcDate } from '@/domain/timeOfDay';
import type { TimeDialog } from '@/services/timeDialog';

export const browserTimeDialog: TimeDialog = {
  async pickTime(initialTime) {
    const text = window.prompt('Time (24-hour, HH:MM)', toUtcDate(initialTime).toISOString().slice(11, 16));
    const date = new Date(`2001-01-01T${text?.trim().padStart(5, '0')}Z`);
    return Number.isNaN(date.getTime()) ? null : getUtcTimeOfDay(date);
  },
};
