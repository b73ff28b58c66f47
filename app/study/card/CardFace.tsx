import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ENTRY_KIND_TONES } from '@/app/study/entryKindTones';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import type { EntryKind } from '@/domain/studySession/sessionQueue';

type CardFaceProps = {
  kind: EntryKind;
  /** Fills the card's width above everything else. */
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
};

export function CardFace({ kind, header, footer, children }: CardFaceProps): ReactElement {
  const { t } = useI18n();

  return (
    <Card isPadded={false} style={styles.card}>
      {header}
      <View style={styles.body}>
        {!header && <Badge label={t(`study.kinds.${kind}`)} tone={ENTRY_KIND_TONES[kind]} />}
        <View style={[styles.content, !header && styles.contentBelowBadge]}>{children}</View>
        {footer}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  body: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.lg },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg },
  contentBelowBadge: { paddingBottom: SPACING.xl },
});
