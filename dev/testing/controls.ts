import { act, fireEvent, screen } from '@testing-library/react-native';
import type { MemoryDevice } from '../standIns/memory/createMemoryDevice';
import { advanceTime } from './render';

/** Presses a control and waits for its effects. Of several matches it takes the last, which is the one in an open sheet. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const controls = screen.getAllByRole(role, { name });
  fireEvent.press(controls[controls.length - 1]!);
  await advanceTime();
}

/** Types into each field, given by its label. */
export async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await advanceTime();
  }
}

/** Reports a connectivity change and waits for its effects. Going online also pulls. */
export async function setIsOnline(device: MemoryDevice, isOnline: boolean) {
  await act(async () => device.connectivity.setIsOnline(isOnline));
  await advanceTime();
}
