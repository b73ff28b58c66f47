import type { ReactElement } from 'react';

import { SelectField } from '@/components/ui/SelectField';
import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';

import type { TimeFieldProps } from './timeFieldProps';

export function TimeField({ label, value, onChange }: TimeFieldProps): ReactElement {
  const { formatTimeOfDay } = useI18n();
  const { timeDialog } = useServices();

  async function pickTime(): Promise<void> {
    const time = await timeDialog.pickTime(value);
    if (time) onChange(time);
  }

  return (
    <SelectField label={label} valueText={formatTimeOfDay(value.hour, value.minute)} onPress={pickTime} />
  );
}
