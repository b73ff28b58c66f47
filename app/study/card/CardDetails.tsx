import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SpeakerButton } from '@/components/SpeakerButton';
import { AppText } from '@/components/ui/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { StudyCard } from '@/stores/study/studyState';

/** The card's example and note, if it has any. */
export function CardDetails({ studyCard: { card, course } }: { studyCard: StudyCard }): ReactElement | null {
  const { t } = useI18n();
  const styles = useStyles();
  if (!card.example && !card.note) return null;

  return (
    <View style={styles.details}>
      {!!card.example && (
        <View style={styles.exampleRow}>
          <View style={[styles.section, styles.fill]}>
            <AppText variant="label" color="textMuted">
              {t('study.example')}
            </AppText>
            <AppText lang={course.langTo}>{card.example}</AppText>
          </View>
          <SpeakerButton
            text={card.example}
            lang={course.langTo}
            variant="plain"
            accessibilityLabel={t('study.audio.playExample')}
          />
        </View>
      )}
      {!!card.note && (
        <View style={styles.section}>
          <AppText variant="label" color="textMuted">
            {t('study.note')}
          </AppText>
          <AppText lang={course.langFrom}>{card.note}</AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  details: { gap: SPACING.md, padding: SPACING.md, borderRadius: RADIUS.sm, backgroundColor: colors.surface },
  exampleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xs },
  section: { alignItems: 'flex-start', gap: 2 },
  fill: { flex: 1 },
}));
