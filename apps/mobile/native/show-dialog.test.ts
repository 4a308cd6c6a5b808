import { Alert } from 'react-native';

import { showDialog } from './show-dialog';

function openDialog() {
  const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation();
  const result = showDialog({
    title: 'Remove Miso?',
    options: [{ label: 'Remove', value: 'remove' }],
    dismissLabel: 'Cancel',
  });
  const [, , buttons, options] = alertSpy.mock.lastCall ?? [];

  return {
    result,
    pressButton: (label: string) => buttons?.find(({ text }) => text === label)?.onPress?.(),
    pressBackButton: () => options?.cancelable && options.onDismiss?.(),
  };
}

test("resolves to the pressed option's value", async () => {
  const dialog = openDialog();

  dialog.pressButton('Remove');

  expect(await dialog.result).toBe('remove');
});

test('resolves to null for the dismiss button', async () => {
  const dialog = openDialog();

  dialog.pressButton('Cancel');

  expect(await dialog.result).toBeNull();
});

test("resolves to null for Android's back button", async () => {
  const dialog = openDialog();

  dialog.pressBackButton();

  expect(await dialog.result).toBeNull();
});
