import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button, presses it, and lets the promises that are ready settle. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
  await act(async () => {});
}
