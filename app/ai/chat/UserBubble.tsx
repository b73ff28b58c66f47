import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';

import { Bubble } from './Bubble';

export function UserBubble({ text, lang }: { text: string; lang?: string }): ReactElement {
  return (
    <Bubble variant="user">
      <AppText testID="user-message" color="onAccent" lang={lang} selectable>
        {text}
      </AppText>
    </Bubble>
  );
}
