import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/contexts/useRequiredContext';
import type { StudyActions, StudyState } from '@/stores/study/studyState';
import type { StudyStore } from '@/stores/study/studyStore';

export const StudyStoreContext = createContext<StudyStore | null>(null);

export function useStudyState<Selection>(selector: (state: StudyState) => Selection): Selection {
  return useStore(useRequiredContext(StudyStoreContext, 'StudyStoreContext'), selector);
}

export function useStudyActions(): StudyActions {
  return useStudyState((state) => state.actions);
}
