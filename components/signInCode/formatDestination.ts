import { formatPhoneNumber } from '@/domain/account/phoneNumber';
import type { CodeDestination } from '@/domain/account/signInCode';

const NO_BREAK_SPACE = '\u00A0';
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** The address for use inside a sentence, where right-to-left text would otherwise reorder its parts. */
export function formatDestination({ channel, address }: CodeDestination): string {
  const text = channel === 'phone' ? formatPhoneNumber(address).replaceAll(' ', NO_BREAK_SPACE) : address;
  return `${LEFT_TO_RIGHT_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}
