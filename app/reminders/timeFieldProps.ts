import type { TimeOfDay } from '@/domain/timeOfDay';

export type TimeFieldProps = { label: string; value: TimeOfDay; onChange: (time: TimeOfDay) => void };
