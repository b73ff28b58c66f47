import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { joinLines } from '@/data/import/fitCardText';
import type { PreviewCard } from '@/data/import/importPreview';
import type { CourseFields } from '@/domain/course';
import { useIsLargeText } from '@/hooks/useIsLargeText';

interface SampleCardsSectionProps {
  cards: readonly PreviewCard[];
  languages: Pick<CourseFields, 'langFrom' | 'langTo'>;
  onSwapSides?: () => void;
}

const SAMPLE_CARD_COUNT = 3;

export function SampleCardsSection({
  cards,
  languages: { langFrom, langTo },
  onSwapSides,
}: SampleCardsSectionProps): ReactElement {
  const { t } = useI18n();
  const isLargeText = useIsLargeText();
  const rowStyle = [styles.row, !isLargeText && styles.columns];
  const cellStyle = !isLargeText && styles.cell;
  return (
    <>
      <SectionHeader
        title={t('import.preview.foundCount', { count: cards.length })}
        action={onSwapSides && { label: t('import.columns.swapSides'), onPress: onSwapSides }}
      />
      <ListGroup>
        <View style={rowStyle}>
          {(['front', 'back'] as const).map((side) => (
            <AppText key={side} variant="label" color="textMuted" style={cellStyle}>
              {t(`import.columns.roles.${side}`)}
            </AppText>
          ))}
        </View>
        {cards.slice(0, SAMPLE_CARD_COUNT).map(({ sourceKey, front, back, example, note }) => (
          <View key={sourceKey} accessible style={rowStyle}>
            <View style={cellStyle}>
              <AppText variant="bodyStrong" lang={langTo} numberOfLines={3}>
                {front}
              </AppText>
            </View>
            <View style={cellStyle}>
              <AppText lang={langFrom} numberOfLines={3}>
                {back}
              </AppText>
              {!!(example || note) && (
                <AppText variant="caption" color="textMuted" lang={langTo} numberOfLines={2}>
                  {joinLines([example, note])}
                </AppText>
              )}
            </View>
          </View>
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  cell: { flex: 1, alignItems: 'flex-start' },
});
