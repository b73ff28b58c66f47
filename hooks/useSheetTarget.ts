import { useState } from 'react';

export interface SheetState<Target> {
  /** The value that opened the sheet. It outlasts `isVisible`, so the sheet keeps its content while it exits. */
  readonly target: Target;
  readonly isVisible: boolean;
  /** Changes each time the sheet opens. As a React key, it gives each opening a fresh form. */
  readonly key: number;
}

/** Tracks a sheet that is open while `target` is not null. Returns null until the sheet first opens. */
export function useSheetTarget<Target>(target: Target | null): SheetState<Target> | null {
  const [state, setState] = useState<SheetState<Target> | null>(null);
  if (target !== null && !state?.isVisible) setState({ target, isVisible: true, key: (state?.key ?? 0) + 1 });
  if (target === null && state?.isVisible) setState({ ...state, isVisible: false });
  return state;
}
