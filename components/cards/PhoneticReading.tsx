import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, type AppTextProps } from '@/components/ui/AppText';

type PhoneticReadingProps = Omit<AppTextProps, 'children' | 'color'> & { text: string | undefined };

/** Renders nothing for a card without a reading. */
export function PhoneticReading({ text, style, ...textProps }: PhoneticReadingProps): ReactElement | null {
  if (!text) return null;
  return (
    <AppText {...textProps} color="textMuted" style={[styles.reading, style]}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // A reading is a romanization or kana, even for a right-to-left language.
  reading: { direction: 'ltr', writingDirection: 'ltr' },
});
