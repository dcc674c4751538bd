import { act, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { BackHandler, Platform } from 'react-native';
import { pressButton, renderComponent } from '../../test/renderApp';
import { Button } from '../components/Button/Button';
import type { DialogApi } from '../components/Dialog/DialogContext';
import { useDialog } from './useDialog';

function confirmDeletion(dialog: DialogApi): Promise<boolean> {
  return dialog.confirm({ title: 'Delete route?', confirmLabel: 'Delete' });
}

/** Opens a dialog, and returns a mock that receives its result. */
async function openDialog(request: (dialog: DialogApi) => Promise<unknown>): Promise<jest.Mock> {
  const onResult = jest.fn();
  function OpenButton(): ReactElement {
    const dialog = useDialog();
    return <Button label="Open" onPress={() => request(dialog).then(onResult)} />;
  }
  await renderComponent(<OpenButton />);
  await pressButton('Open');
  return onResult;
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves confirm to %s', async (label, expectedResult) => {
  const onResult = await openDialog(confirmDeletion);

  await pressButton(label);

  expect(onResult).toHaveBeenCalledWith(expectedResult);
});

test('choose resolves to the value of the pressed choice', async () => {
  const choices = [
    { value: 'keepBoth', label: 'Keep both' },
    { value: 'replace', label: 'Replace' },
  ];
  const onResult = await openDialog(dialog => dialog.choose({ title: 'Import', choices }));

  await pressButton('Replace');

  expect(onResult).toHaveBeenCalledWith('replace');
});

test('a dialog hides the screen from screen readers', async () => {
  await openDialog(confirmDeletion);

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

test('a second dialog opens when the first closes', async () => {
  await openDialog(dialog =>
    Promise.all([dialog.inform({ title: 'First' }), dialog.inform({ title: 'Second' })]),
  );

  await pressButton('OK');

  expect(screen.getByRole('heading', { name: 'Second' })).toBeOnTheScreen();
});

test('the Android back button cancels the dialog', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onResult = await openDialog(confirmDeletion);

  await act(async () =>
    addEventListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }),
  );

  expect(onResult).toHaveBeenCalledWith(false);
});
