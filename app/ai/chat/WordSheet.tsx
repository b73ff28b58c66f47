import { useState, type ReactElement } from 'react';

import { SaveCardSheet } from '@/components/cards/SaveCardSheet';
import type { CardText } from '@/domain/card';
import { useSheetTarget } from '@/hooks/useSheetTarget';

import { PhrasePickerSheet, type WordTarget } from './PhrasePickerSheet';

type WordSheetProps = {
  /** Null hides the sheet. */
  target: WordTarget | null;
  lang: string;
  nativeLang: string;
  onClose: () => void;
};

/** Turns a word or phrase of a reply into a card. It uses the reply's glosses and makes no request. */
export function WordSheet({ target, lang, nativeLang, onClose }: WordSheetProps): ReactElement | null {
  const sheet = useSheetTarget(target);
  const [cardText, setCardText] = useState<CardText | null>(null);

  function addCard(text: CardText): void {
    onClose();
    setCardText(text);
  }

  if (!sheet) return null;
  return (
    <>
      <PhrasePickerSheet
        key={sheet.key}
        isVisible={sheet.isVisible}
        target={sheet.target}
        lang={lang}
        nativeLang={nativeLang}
        onAdd={addCard}
        onClose={onClose}
      />
      <SaveCardSheet
        request={cardText && { text: cardText, langTo: lang, langFrom: nativeLang }}
        onClose={() => setCardText(null)}
      />
    </>
  );
}
