import { render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { z } from 'zod';
import {
  Badge,
  Button,
  Dialog,
  KitProvider,
  NumberField,
  Sheet,
  Text,
  useSubmit,
  useZodForm,
} from '.';
import { press, type } from '../../../dev/jest/gestures';
import { enumLabel } from '../../i18n';

function ThresholdForm({ onSave }) {
  const form = useZodForm(z.object({ threshold: z.number() }), { threshold: 8 });
  return (
    <>
      <NumberField control={form.control} name="threshold" label="Threshold" />
      <Button label="Save" onPress={useSubmit(form, onSave).submit} />
    </>
  );
}

test('a number is kept as typed, and saved only once it is one', async () => {
  const onSave = jest.fn();
  render(<ThresholdForm onSave={onSave} />);

  await type('Threshold', '-');
  await press('Save');
  await screen.findByText(/^Enter a number/);
  expect(screen.getByLabelText('Threshold')).toHaveDisplayValue('-');
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      expect.stringMatching(/^Enter a number/),
      { queue: true },
    ),
  );
  await type('Threshold', '-18,5');
  await press('Save');

  await waitFor(() => expect(onSave.mock.calls).toEqual([[{ threshold: -18.5 }]]));
});

test.each([
  ['sheet', onClose => <Sheet visible title="Leave?" onClose={onClose} />],
  ['dialog', onClose => <Dialog visible title="Leave?" confirmLabel="Leave" onCancel={onClose} />],
])('a %s hides the page from screen readers, and takes Android’s Back', (_, overlay) => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  render(
    <>
      <Text>Page</Text>
      {overlay(onClose)}
    </>,
    { wrapper: KitProvider },
  );
  expect(screen.getByText('Leave?')).toBeOnTheScreen();
  expect(screen.queryByText('Page')).toBeNull();

  const [, pressBack] = listen.mock.lastCall;

  expect(pressBack()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a value from a newer server is spelled out', () => {
  expect(enumLabel('status', 'waiting_for_parts')).toBe('Waiting for parts');
});

test('the badge stops counting at 99', () => {
  render(<Badge count={100} />);

  expect(screen.getByText('99+')).toBeOnTheScreen();
});
