import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHardwareBack } from '@/hooks/useHardwareBack';

import { parseCardIndex } from './parseCardIndex';

// Ionicons has no vertical skip icon.
const MOVE_ICONS = {
  toTop: { icon: 'play-skip-forward', style: { transform: [{ rotate: '-90deg' }] } },
  up: { icon: 'arrow-up' },
  down: { icon: 'arrow-down' },
  toBottom: { icon: 'play-skip-forward', style: { transform: [{ rotate: '90deg' }] } },
} satisfies Record<string, { icon: IconName; style?: ViewStyle }>;

type ReorderToolbarProps = {
  /** The index of the selected card. */
  index: number;
  cardCount: number;
  onMove: (targetIndex: number) => void;
  onDone: () => void;
};

export function ReorderToolbar({ index, cardCount, onMove, onDone }: ReorderToolbarProps): ReactElement {
  const { t } = useI18n();
  const [typedText, setTypedText] = useState<string | null>(null);
  const typedIndex = parseCardIndex(typedText ?? '', cardCount);
  const errorText =
    typedText && typedIndex === null ? t('courseEditor.move.positionRange', { limit: cardCount }) : null;
  useAnnouncement(errorText);
  useHardwareBack(onDone, useIsFocused());

  function moveCard(targetIndex: number | null): void {
    setTypedText(null);
    if (targetIndex !== null) onMove(targetIndex);
  }

  function finishReordering(): void {
    moveCard(typedIndex);
    onDone();
  }

  function renderMoveButton(move: keyof typeof MOVE_ICONS, targetIndex: number): ReactElement {
    return (
      <IconButton
        {...MOVE_ICONS[move]}
        variant="tinted"
        accessibilityLabel={t(`courseEditor.move.${move}`)}
        isDisabled={targetIndex === index}
        onPress={() => moveCard(targetIndex)}
      />
    );
  }

  return (
    <>
      <View style={styles.row}>
        <AppText variant="caption" color={errorText ? 'danger' : 'textMuted'} style={styles.fill}>
          {errorText ?? t('courseEditor.move.hint')}
        </AppText>
        <Button
          label={t('common.done')}
          size="compact"
          onPress={finishReordering}
          style={styles.doneButton}
        />
      </View>
      <View style={styles.row}>
        {renderMoveButton('toTop', 0)}
        {renderMoveButton('up', Math.max(index - 1, 0))}
        <TextField
          label={t('courseEditor.move.position')}
          isLabelHidden
          value={typedText ?? String(index + 1)}
          onChangeText={setTypedText}
          onSubmitEditing={() => moveCard(typedIndex)}
          keyboardType="number-pad"
          returnKeyType="done"
          selectTextOnFocus
          containerStyle={styles.fill}
          style={styles.numberInput}
        />
        {renderMoveButton('down', Math.min(index + 1, cardCount - 1))}
        {renderMoveButton('toBottom', cardCount - 1)}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  doneButton: { minWidth: 96 },
  numberInput: { paddingHorizontal: SPACING.xs, textAlign: 'center' },
});
