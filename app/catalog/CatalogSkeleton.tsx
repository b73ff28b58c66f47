import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { RADIUS, SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { createThemedStyles } from '@/contexts/ThemeContext';

const ROW_OPACITIES = [1, 0.8, 0.55, 0.3];
const LINE_WIDTHS = ['80%', '50%', '65%'] as const;

/** The outline of the catalog's rows while their first page loads. */
export function CatalogSkeleton(): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();

  return (
    <View
      accessible
      aria-busy
      accessibilityRole="progressbar"
      accessibilityLabel={t('common.loading')}
      style={styles.list}
    >
      {ROW_OPACITIES.map((opacity) => (
        <Card key={opacity} style={[styles.row, { opacity }]}>
          <View style={styles.artwork} />
          <View style={styles.lines}>
            {LINE_WIDTHS.map((width) => (
              <View key={width} style={[styles.line, { width }]} />
            ))}
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: SPACING.sm, paddingTop: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  artwork: { width: 64, height: 64, borderRadius: RADIUS.md, backgroundColor: colors.surfaceRaised },
  lines: { flex: 1, gap: SPACING.sm },
  line: { height: 12, borderRadius: RADIUS.full, backgroundColor: colors.surfaceRaised },
}));
