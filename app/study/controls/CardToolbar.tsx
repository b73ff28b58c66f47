import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStudyActions, useStudyState } from '@/app/study/StudyStoreContext';
import { SpeakerButton } from '@/components/SpeakerButton';
import { IconButton } from '@/components/ui/IconButton';
import { CONTROL_HEIGHT, SPACING } from '@/constants/layout';
import { useI18n } from '@/contexts/I18nContext';
import { canMoveInQueue, type QueueStep } from '@/domain/studySession/sessionQueue';
import type { Sound } from '@/stores/playbackStore';

import type { CardAction } from './useCardActions';

type CardToolbarProps = {
  /** Null while the sound would reveal the answer. */
  sound: Sound | null;
  assistantAction: CardAction;
  correctionAction: CardAction;
};

export function CardToolbar({ sound, assistantAction, correctionAction }: CardToolbarProps): ReactElement {
  return (
    <View style={styles.toolbar}>
      <MoveButton step={-1} />
      <View style={styles.actions}>
        <ActionButton {...assistantAction} />
        <View style={styles.speakerSlot}>{sound && <SpeakerButton {...sound} size={CONTROL_HEIGHT} />}</View>
        <ActionButton {...correctionAction} />
      </View>
      <MoveButton step={1} />
    </View>
  );
}

function ActionButton({ icon, label, onPress }: CardAction): ReactElement {
  return <IconButton icon={icon} color="textMuted" accessibilityLabel={label} onPress={onPress} />;
}

function MoveButton({ step }: { step: QueueStep }): ReactElement {
  const { t } = useI18n();
  const { moveToCard } = useStudyActions();
  const canMove = useStudyState((state) => canMoveInQueue(state.queue, step));

  return (
    <IconButton
      icon={step === 1 ? 'chevron-forward' : 'chevron-back'}
      accessibilityLabel={t(step === 1 ? 'study.nextCard' : 'study.previousCard')}
      isDisabled={!canMove}
      onPress={() => moveToCard(step)}
    />
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: CONTROL_HEIGHT,
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  // Keeps its width while empty, so that the buttons beside it never move.
  speakerSlot: { width: CONTROL_HEIGHT },
});
