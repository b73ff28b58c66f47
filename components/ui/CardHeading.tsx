import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/layout';
import type { Tone } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AppText } from './AppText';
import { IconTile } from './IconTile';

type CardHeadingProps = { icon: IconName; tone?: Tone; title: string; message: string };

export function CardHeading({ icon, tone, title, message }: CardHeadingProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View accessible style={styles.heading}>
      {!isLargeText && <IconTile icon={icon} tone={tone} />}
      <View style={styles.labels}>
        <AppText variant="subheading">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: SPACING.md },
  labels: { flex: 1 },
});
