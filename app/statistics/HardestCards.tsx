import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardRow } from '@/components/cards/CardRow';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { useI18n } from '@/contexts/I18nContext';
import type { HardCard } from '@/data/statisticsQueries';

export function HardestCards({ cards }: { cards: readonly HardCard[] }): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();

  if (cards.length === 0) {
    return (
      <Card testID="hardest-cards">
        <AppText color="textMuted">{t('statistics.hardest.empty')}</AppText>
      </Card>
    );
  }

  return (
    <View testID="hardest-cards">
      {cards.map(({ card, course, lapses }) => (
        <CardRow
          key={card.id}
          card={card}
          course={course}
          isHighlighted={false}
          status={<Badge tone="danger" label={t('statistics.hardest.lapses', { count: lapses })} />}
          onPress={() =>
            navigation.navigate('CardBrowser', { courseId: course.id, initialQuery: card.front })
          }
        />
      ))}
    </View>
  );
}
