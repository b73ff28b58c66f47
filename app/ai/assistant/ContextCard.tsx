import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import type { CardText } from '@/domain/card';

type ContextCardProps = {
  card: CardText;
  lang: string;
  nativeLang: string;
  canRemove: boolean;
  onRemove: () => void;
};

export function ContextCard({ card, lang, nativeLang, canRemove, onRemove }: ContextCardProps): ReactElement {
  const { t } = useI18n();

  return (
    <Card testID="context-card" isPadded={false}>
      <ListRow
        icon="albums-outline"
        title={card.front}
        titleLang={lang}
        subtitle={card.back}
        subtitleLang={nativeLang}
        numberOfLines={1}
        accessibilityHint={t('ai.assistant.cardLabel')}
        trailing={
          canRemove ? (
            <IconButton
              icon="close"
              color="textMuted"
              accessibilityLabel={t('ai.assistant.removeCard')}
              onPress={onRemove}
            />
          ) : undefined
        }
        style={styles.row}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
