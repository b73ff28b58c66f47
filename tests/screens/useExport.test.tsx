import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';

import { DialogContext } from '@/contexts/DialogContext';
import { I18nProvider } from '@/contexts/I18nContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import { AppStoresContext, UserStoresContext } from '@/contexts/StoresContext';
import { ToastContext } from '@/contexts/ToastContext';
import { openUserDatabase } from '@/data/openUserDatabase';
import { FakeSyncBackend } from '@/dev/fakes/FakeSyncBackend';
import { useExport } from '@/hooks/useExport';
import { BackendError } from '@/services/backend';
import { createTestDevice } from '@/tests/support/testDevice';

/** Every read of the user's documents fails, as it does when the connection is lost. */
async function exportAllData({ isOnline, isConfirmed = false }) {
  const services = {
    ...createTestDevice(),
    syncBackend: new FakeSyncBackend(Date.now),
    userDocuments: { listDocuments: () => Promise.reject(new BackendError('unavailable', 'No connection')) },
  };
  const database = await openUserDatabase({ ...services, userId: 'user-1' });
  database.setOnline(isOnline);
  const appStores = { authStore: createStore(() => ({ user: null })) };
  const showToast = jest.fn();
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <AppStoresContext value={appStores}>
        <UserStoresContext value={{ database }}>
          <DialogContext value={{ confirm: async () => isConfirmed }}>
            <ToastContext value={{ showToast }}>
              <I18nProvider locale="en">{children}</I18nProvider>
            </ToastContext>
          </DialogContext>
        </UserStoresContext>
      </AppStoresContext>
    </ServicesContext>
  );

  const { result } = renderHook(useExport, { wrapper });
  await act(() => result.current.exportAllData());
  return { exports: services.sharing.sharedFiles.map(({ text }) => JSON.parse(text)), showToast };
}

test.each([
  [true, [{ includesServerData: false }]],
  [false, []],
])(
  'an offline export of all data needs confirmation (confirmed: %s)',
  async (isConfirmed, expectedExports) => {
    expect((await exportAllData({ isOnline: false, isConfirmed })).exports).toMatchObject(expectedExports);
  },
);

test('a failed server read shares no partial file', async () => {
  const { exports, showToast } = await exportAllData({ isOnline: true });

  expect(exports).toEqual([]);
  expect(showToast).toHaveBeenCalledWith(expect.stringContaining('nothing was exported'), { tone: 'danger' });
});
