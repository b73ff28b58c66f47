import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';

/**
 * A large title and its explanation at the top of a screen's body.
 * It announces `title`, since a step of a form replaces the body without navigating.
 */
export function PageHeading({ title, message }: { title: string; message: string }): ReactElement {
  useAnnouncement(title);

  return (
    <View style={styles.heading}>
      <AppText accessibilityRole="header" variant="title">
        {title}
      </AppText>
      <AppText color="textMuted">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
});
