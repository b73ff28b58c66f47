import type { Tone } from '@/constants/theme';
import type { EntryKind } from '@/domain/studySession/sessionQueue';

export const ENTRY_KIND_TONES = { due: 'accent', new: 'info', repeat: 'danger' } as const satisfies Record<
  EntryKind,
  Tone
>;
