import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import type { CardText } from '@/domain/card';
import { useIsLargeText } from '@/hooks/useIsLargeText';

type CardEntryStatusProps = { lastAddedCard: CardText | undefined; cardCount: number };

export function CardEntryStatus({ lastAddedCard, cardCount }: CardEntryStatusProps): ReactElement {
  const { t } = useI18n();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.row}>
      {lastAddedCard ? (
        <>
          <Icon name="checkmark-circle" size={18} color="success" />
          <AppText variant="captionStrong" color="success" numberOfLines={1} style={styles.message}>
            {t('courseEditor.entry.added', { front: lastAddedCard.front })}
          </AppText>
          {!isLargeText && <Badge label={t('common.cardCount', { count: cardCount })} />}
        </>
      ) : (
        <AppText variant="caption" color="textMuted" style={styles.message}>
          {t('courseEditor.entry.hint')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 24, paddingHorizontal: SPACING.xs },
  message: { flex: 1 },
});
