import type { ReactElement } from 'react';

import { AppText, type AppTextProps, DIRECTION_STYLES } from '@/components/ui/AppText';

type PhoneticReadingProps = Omit<AppTextProps, 'children' | 'color'> & { text: string | undefined };

/** Always left to right: a reading is a romanization or kana, even for a right-to-left language. */
export function PhoneticReading({ text, style, ...textProps }: PhoneticReadingProps): ReactElement | null {
  if (!text) return null;
  return (
    <AppText {...textProps} color="textMuted" style={[DIRECTION_STYLES.ltr, style]}>
      {text}
    </AppText>
  );
}
