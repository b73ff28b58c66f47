import { act, fireEvent, screen } from '@testing-library/react-native';

export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}
