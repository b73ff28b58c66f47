import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { LIGHT_THEME } from '@/constants/theme';

const PADDING_RATIO = 0.12;

type StudyImageProps = {
  /** Null while it is being resolved. */
  uri: string | null;
  size: number;
  accessibilityLabel?: string;
  onError: () => void;
};

export function StudyImage({ uri, size, accessibilityLabel, onError }: StudyImageProps): ReactElement {
  return (
    <View
      accessible={!!accessibilityLabel}
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      style={[styles.backing, { width: size, height: size, padding: size * PADDING_RATIO }]}
    >
      {uri ? (
        <Image
          testID="card-image"
          source={{ uri }}
          contentFit="contain"
          onError={onError}
          style={styles.image}
        />
      ) : (
        <ActivityIndicator color={LIGHT_THEME.colors.accent} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Light in both themes, because dark parts of a transparent image would vanish on a dark card.
  backing: {
    justifyContent: 'center',
    borderRadius: RADIUS.xl,
    backgroundColor: LIGHT_THEME.colors.accentSoft,
    pointerEvents: 'none',
  },
  image: { flex: 1 },
});
