import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { SPACING } from '@/constants/layout';
import type { ColorName } from '@/constants/theme';

type IconListItemProps = { icon: IconName; iconColor?: ColorName; children: ReactNode };

/** An item of a bulleted list whose bullet is `icon`. */
export function IconListItem({ icon, iconColor = 'accent', children }: IconListItemProps): ReactElement {
  return (
    <View style={styles.item}>
      <Icon name={icon} size={20} color={iconColor} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  content: { flex: 1 },
});
