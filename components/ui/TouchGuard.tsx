import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** A View whose children ignore touches while `isActive`, without looking disabled. */
export function TouchGuard({
  isActive,
  style,
  ...viewProps
}: ViewProps & { isActive: boolean }): ReactElement {
  // A collapsable view reparents its native children when `pointerEvents` changes, which resets screen reader focus.
  return <View {...viewProps} collapsable={false} style={[style, isActive && styles.nonInteractive]} />;
}

const styles = StyleSheet.create({
  nonInteractive: { pointerEvents: 'none' },
});
