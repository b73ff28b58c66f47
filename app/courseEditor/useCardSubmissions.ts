import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useHaptics } from '@/contexts/HapticsContext';
import { useI18n } from '@/contexts/I18nContext';
import { useUserStores } from '@/contexts/StoresContext';
import type { CardText } from '@/domain/card';

interface CardFailure {
  readonly text: CardText;
  readonly error: unknown;
}

interface CardSubmissions {
  readonly addedCards: readonly CardText[];
  /** The cards that could not be stored. They have left the form, so this is their only copy. */
  readonly failures: readonly CardFailure[];
  /** Resolves to whether the card was stored. */
  addCard(text: CardText): Promise<boolean>;
  retryFailures(): void;
  discardFailures(): void;
}

export function useCardSubmissions(courseId: string): CardSubmissions {
  const { t } = useI18n();
  const { playHaptic } = useHaptics();
  const { database } = useUserStores();
  const [addedCards, setAddedCards] = useState<readonly CardText[]>([]);
  const [failures, setFailures] = useState<readonly CardFailure[]>([]);

  async function addCard(text: CardText): Promise<boolean> {
    try {
      await database.addCard(courseId, text);
    } catch (error) {
      setFailures((earlierFailures) => [...earlierFailures, { text, error }]);
      playHaptic('error');
      return false;
    }
    setAddedCards((earlierCards) => [...earlierCards, text]);
    playHaptic('light');
    AccessibilityInfo.announceForAccessibility(t('courseEditor.entry.added', { front: text.front }));
    return true;
  }

  function retryFailures(): void {
    setFailures([]);
    for (const { text } of failures) void addCard(text);
  }

  return { addedCards, failures, addCard, retryFailures, discardFailures: () => setFailures([]) };
}
