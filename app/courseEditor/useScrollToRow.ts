import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';

interface RowScrolling<Item> {
  readonly listRef: RefObject<FlashListRef<Item> | null>;
  /** Centres the row `index`, waiting until the list has it. */
  scrollToRow(index: number): void;
}

export function useScrollToRow<Item>(items: readonly Item[] | undefined): RowScrolling<Item> {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [request, setRequest] = useState<{ index: number } | null>(null);
  const handledRequestRef = useRef(request);
  const rowCount = items?.length ?? 0;

  useEffect(() => {
    if (!request || request === handledRequestRef.current || request.index >= rowCount) return;
    handledRequestRef.current = request;
    void listRef.current?.scrollToIndex({ index: request.index, viewPosition: 0.5, animated: false });
  }, [request, rowCount]);

  return { listRef, scrollToRow: (index) => setRequest({ index }) };
}
