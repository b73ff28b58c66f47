import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useI18n } from '@/contexts/I18nContext';
import type { CardWithReviewItem } from '@/data/userDatabase';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import type { CardSelection } from './useCardSelection';

type SelectButtonProps = { selection: CardSelection; matches: readonly CardWithReviewItem[] };

/** Starts selection mode, and then selects or deselects all of `matches`. */
export function SelectButton({ selection, matches }: SelectButtonProps): ReactElement {
  const { t } = useI18n();
  const isLargeText = useIsLargeText();
  const { selectedIds, startSelection, setCardsSelected } = selection;
  const areAllSelected = matches.every(({ card }) => selectedIds?.has(card.id));
  const action = selectedIds
    ? {
        label: t(areAllSelected ? 'cardBrowser.deselectAll' : 'cardBrowser.selectAll'),
        onPress: () => setCardsSelected(matches, !areAllSelected),
      }
    : { label: t('cardBrowser.select'), onPress: startSelection };

  if (isLargeText) {
    const icon = selectedIds ? 'checkmark-done' : 'checkbox-outline';
    return (
      <IconButton icon={icon} variant="tinted" accessibilityLabel={action.label} onPress={action.onPress} />
    );
  }
  return <Button {...action} variant="ghost" size="compact" style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { maxWidth: '45%' },
});
