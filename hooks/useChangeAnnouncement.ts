import { useState } from 'react';

import { useAnnouncement } from './useAnnouncement';

/** Like useAnnouncement, but silent until `text` first differs from its value at mount. */
export function useChangeAnnouncement(text: string): void {
  const [initialText, setInitialText] = useState<string | null>(text);
  if (initialText !== null && text !== initialText) setInitialText(null);
  useAnnouncement(initialText === null ? text : null);
}
