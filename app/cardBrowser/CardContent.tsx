import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhoneticReading } from '@/components/cards/PhoneticReading';
import { SpeakerButton } from '@/components/SpeakerButton';
import { AppText } from '@/components/ui/AppText';
import { Card as CardFrame } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { SPACING } from '@/constants/layout';
import type { Card } from '@/domain/card';
import { isBackRedundant } from '@/domain/cardDisplay';
import { getSpokenFront } from '@/domain/catalog/spokenText';
import type { UserCourse } from '@/domain/course';
import { useCardMedia } from '@/hooks/useCardMedia';

export function CardContent({ card, course }: { card: Card; course: UserCourse }): ReactElement {
  const media = useCardMedia(card);
  const { langTo, langFrom } = course;

  return (
    <CardFrame style={styles.frame}>
      <View style={styles.frontRow}>
        <View style={styles.front}>
          <AppText selectable variant="subheading" lang={langTo}>
            {card.front}
          </AppText>
          <PhoneticReading text={card.phoneticReading} lang={langTo} />
        </View>
        <SpeakerButton text={getSpokenFront(card, course)} lang={langTo} uri={media?.audioUri} />
      </View>
      {!isBackRedundant(card, course) && (
        <>
          <Divider />
          <AppText selectable lang={langFrom}>
            {card.back}
          </AppText>
        </>
      )}
      {card.example !== '' && (
        <AppText selectable color="accent" lang={langTo}>
          {card.example}
        </AppText>
      )}
      {card.note !== '' && (
        <AppText selectable variant="caption" color="textMuted" lang={langFrom}>
          {card.note}
        </AppText>
      )}
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'flex-start' },
  frontRow: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  front: { flex: 1, alignItems: 'flex-start' },
});
