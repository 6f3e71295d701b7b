import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

/** A phone refuses text that is outside a `Text`, and the test renderer does not. */
function looseText(node): string[] {
  if (typeof node === 'string') {
    return [node];
  }
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(looseText);
}

export async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  expect([screen.toJSON()].flat().flatMap(looseText)).toEqual([]);
  fireEvent.press(control);
}

/** Both taps arrive before the screen is drawn again. */
export async function pressTwice(name: string) {
  const control = await screen.findByRole('button', { name, disabled: false });
  act(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

export const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** Compares counts, since a failed match on elements is slow to print at each try. */
export const gone = (text: string | RegExp) =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

export async function openFromMore(name: string) {
  await press('More', 'tab');
  await press(name);
}
