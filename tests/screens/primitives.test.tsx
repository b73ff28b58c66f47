import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { createRef } from 'react';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Modal,
  Platform,
  StyleSheet,
  type TextInput,
} from 'react-native';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { MODAL_EXIT_DURATION_MS } from '@/components/ui/AppModal';
import { AppText } from '@/components/ui/AppText';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { DialogProvider } from '@/components/ui/DialogProvider';
import { KeyboardInsetView } from '@/components/ui/KeyboardInsetView';
import { TextField } from '@/components/ui/TextField';
import { ToastProvider } from '@/components/ui/ToastProvider';
import { useDialog } from '@/contexts/DialogContext';
import { HapticsProvider } from '@/contexts/HapticsContext';
import { I18nProvider } from '@/contexts/I18nContext';
import { pressButton } from '@/tests/support/app/controls';

function Providers({ children }) {
  return (
    <I18nProvider locale="en">
      <HapticsProvider isEnabled={false}>
        <ToastProvider>
          <DialogProvider>{children}</DialogProvider>
        </ToastProvider>
      </HapticsProvider>
    </I18nProvider>
  );
}

async function renderWithProviders(element) {
  render(element, { wrapper: Providers });
  await act(async () => undefined);
}

function emitKeyboardEvent(transition, event) {
  const eventName = `keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${transition}`;
  act(() => DeviceEventEmitter.emit(eventName, event));
}

function ConfirmButton({ titles, onResult }) {
  const { confirm } = useDialog();
  const requestDialogs = () =>
    titles.forEach((title) => confirm({ title, confirmLabel: 'Yes' }).then(onResult));
  return <Button label="Open" onPress={requestDialogs} />;
}

function SiblingSheets({ visibleTitle }) {
  return ['First', 'Second'].map((title) => (
    <BottomSheet key={title} title={title} isVisible={title === visibleTitle} onClose={jest.fn()} />
  ));
}

afterEach(() => jest.useRealTimers());

test('text takes the direction of its own language, not that of the interface', async () => {
  await renderWithProviders(
    <>
      <AppText lang="ar">صباح الخير!</AppText>
      <AppText lang="en">Good morning!</AppText>
    </>,
  );

  expect(screen.getByText('صباح الخير!')).toHaveStyle({ writingDirection: 'rtl' });
  expect(screen.getByText('Good morning!')).toHaveStyle({ writingDirection: 'ltr' });
});

test('dialogs appear one at a time, in the order of their requests', async () => {
  const onResult = jest.fn();
  await renderWithProviders(<ConfirmButton titles={['First', 'Second']} onResult={onResult} />);
  await pressButton('Open');

  expect(screen.getByRole('header')).toHaveTextContent('First');
  await pressButton('Yes');
  expect(screen.getByRole('header')).toHaveTextContent('Second');
  await pressButton('Cancel');
  expect(onResult.mock.calls).toEqual([[true], [false]]);
});

test('Android’s back button cancels a dialog above a sheet and leaves the sheet open', async () => {
  const onClose = jest.fn();
  const onResult = jest.fn();
  await renderWithProviders(
    <BottomSheet isVisible title="Sheet" onClose={onClose}>
      <ConfirmButton titles={['Discard?']} onResult={onResult} />
    </BottomSheet>,
  );
  await pressButton('Open');
  const modal = screen.UNSAFE_getByType(Modal);
  expect(within(modal).getByText('Discard?')).toBeVisible();

  await act(async () => modal.props.onRequestClose());
  expect(onResult).toHaveBeenCalledWith(false);
  expect(onClose).not.toHaveBeenCalled();
});

test('a sheet is presented only after its sibling has been dismissed', async () => {
  await renderWithProviders(<SiblingSheets visibleTitle="First" />);
  screen.rerender(<SiblingSheets visibleTitle="Second" />);
  expect(screen.queryByText('Second')).toBeNull();

  await screen.findByText('Second');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('an action sheet runs the selected action once, after it has closed', async () => {
  const onPress = jest.fn();
  const sheetProps = { title: 'Set', actions: [{ label: 'Export', onPress }], onClose: jest.fn() };
  await renderWithProviders(<ActionSheet {...sheetProps} isVisible />);
  await pressButton('Export');
  expect(onPress).not.toHaveBeenCalled();

  screen.rerender(<ActionSheet {...sheetProps} isVisible={false} />);
  await waitFor(() => expect(onPress).toHaveBeenCalledTimes(1));
});

test('only on iOS, a closed sheet stays mounted until its native dismissal has finished', async () => {
  await renderWithProviders(<SiblingSheets visibleTitle="First" />);
  const getModalProps = () => screen.UNSAFE_getByType(Modal).props;
  act(() => getModalProps().onShow?.());
  jest.useFakeTimers();

  screen.rerender(<SiblingSheets visibleTitle="Second" />);
  act(() => jest.advanceTimersByTime(MODAL_EXIT_DURATION_MS));
  expect(screen.queryAllByText('Second').length).toBe(Platform.OS === 'ios' ? 0 : 1);

  act(() => getModalProps().onDismiss?.());
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('only on Android, an input in a sheet takes the focus after the sheet has opened', () => {
  jest.useFakeTimers();
  const inputRef = createRef<TextInput>();
  render(
    <BottomSheet isVisible title="Sheet" onClose={jest.fn()}>
      <AppTextInput ref={inputRef} testID="input" autoFocus />
    </BottomSheet>,
    { wrapper: Providers },
  );
  expect(screen.getByTestId('input')).toHaveProp('autoFocus', Platform.OS === 'ios');

  act(() => jest.runOnlyPendingTimers());
  expect(inputRef.current?.focus).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
});

test('a view that mounts while the keyboard is open stays above it until it closes', () => {
  emitKeyboardEvent('Show', { endCoordinates: { screenY: 500 } });
  render(<KeyboardInsetView testID="view" bottomInset={34} />);
  const view = screen.getByTestId('view');

  fireEvent(view, 'layout', { nativeEvent: { layout: { height: 800 } } });
  expect(view).toHaveStyle({ paddingBottom: 266 });
  emitKeyboardEvent('Hide', {});
  expect(view).toHaveStyle({ paddingBottom: 0 });
});

test('text that shrinks to fit has no fixed line height', async () => {
  await renderWithProviders(<AppText adjustsFontSizeToFit>Good</AppText>);
  expect(StyleSheet.flatten(screen.getByText('Good').props.style).lineHeight).toBeUndefined();
});

test('a field’s error is announced to screen readers', async () => {
  await renderWithProviders(<TextField label="Title" error="Required" />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Required');
});
