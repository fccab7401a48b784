import { setImmediate } from 'node:timers/promises';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

/** Session, cache, snapshot and a screen's own queries each start after the previous render. */
const RENDER_PASS_COUNT = 4;

/** Lets the fake API answer and React render the result. */
export async function flushUpdates(): Promise<void> {
  for (let passIndex = 0; passIndex < RENDER_PASS_COUNT; passIndex += 1) {
    await act(async () => {
      jest.advanceTimersByTime(0);
      await setImmediate();
    });
  }
}

/** Queries within the topmost dialog or sheet, which is all that a user can reach. */
function getTopLayer() {
  const layer =
    screen.queryByTestId('confirm-dialog') ?? screen.queryAllByTestId('bottom-sheet').at(-1);
  return layer ? within(layer) : screen;
}

export async function pressControl(
  role: 'button' | 'radio' | 'switch' | 'checkbox' | 'tab',
  name: string | RegExp,
): Promise<void> {
  fireEvent.press(await getTopLayer().findByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await getTopLayer().findByLabelText(label), text);
  await flushUpdates();
}
