import { useRef, useState } from 'react';

import { useDialog } from '@/contexts/DialogContext';
import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';
import { useUserStores } from '@/contexts/StoresContext';
import { useToast } from '@/contexts/ToastContext';
import { createCourseCsv } from '@/data/export/createCourseCsv';
import { createUserDataJson } from '@/data/export/createUserDataJson';
import { getStorageErrorCode } from '@/data/userDatabaseError';
import { BackendError } from '@/services/backend';

import { useAuthSession } from './useAuthSession';

interface ExportActions {
  readonly isExporting: boolean;
  /** Shares an own course as CSV. */
  exportCourse(courseId: string): Promise<void>;
  /** Shares all of the user's data as JSON. */
  exportAllData(): Promise<void>;
}

/** The actions report their own failures to the user and never reject. */
export function useExport(): ExportActions {
  const { t } = useI18n();
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const { clock, sharing, userDocuments } = useServices();
  const { database } = useUserStores();
  const { user } = useAuthSession();
  const [isExporting, setIsExporting] = useState(false);
  const isRunningRef = useRef(false);

  async function runExport(shareFile: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsExporting(true);
    try {
      await shareFile();
    } catch (error) {
      const errorCode = error instanceof BackendError ? 'server_unavailable' : getStorageErrorCode(error);
      showToast(t(`export.errors.${errorCode}`), { tone: 'danger' });
    } finally {
      isRunningRef.current = false;
      setIsExporting(false);
    }
  }

  async function shareCourse(courseId: string): Promise<void> {
    const course = database.getSnapshot().courses.find(({ id, kind }) => id === courseId && kind === 'own');
    if (!course?.cardCount) return showToast(t('export.noCards'), { tone: 'info' });
    const cards = await database.listCardsWithoutItems(courseId);
    await sharing.shareFile(createCourseCsv(course.title, cards, clock));
  }

  async function shareAllData(): Promise<void> {
    const isSynced = (await database.sync()).status === 'synced';
    const isConfirmed =
      isSynced ||
      (await confirm({
        title: t('export.deviceOnly.title'),
        message: t('export.deviceOnly.message'),
        confirmLabel: t('export.deviceOnly.confirm'),
        icon: 'cloud-offline-outline',
      }));
    if (!isConfirmed) return;
    await sharing.shareFile(
      createUserDataJson({ database, clock, account: user, userDocuments: isSynced ? userDocuments : null }),
    );
  }

  return {
    isExporting,
    exportCourse: (courseId) => runExport(() => shareCourse(courseId)),
    exportAllData: () => runExport(shareAllData),
  };
}
