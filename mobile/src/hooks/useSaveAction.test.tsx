import { screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { pressButton, renderComponent } from '../../test/renderApp';
import { Button } from '../components/Button/Button';
import { InputError } from '../domain/InputError';
import { useSaveAction } from './useSaveAction';

/** Runs `action` from a button, and returns the `onSaved` mock. */
async function runAction(action: () => unknown): Promise<jest.Mock> {
  const onSaved = jest.fn();
  function SaveButton(): ReactElement {
    const runSaveAction = useSaveAction();
    return <Button label="Save" onPress={() => runSaveAction(action, onSaved)} />;
  }
  await renderComponent(<SaveButton />);
  await pressButton('Save');
  return onSaved;
}

test('onSaved receives the result of the action', async () => {
  const onSaved = await runAction(() => 'route-id');

  expect(onSaved).toHaveBeenCalledWith('route-id');
});

test('a storage error is reported in place of calling onSaved', async () => {
  const onSaved = await runAction(() => {
    throw new Error('ENOSPC');
  });

  expect(screen.getByRole('heading', { name: 'Nothing was saved' })).toBeOnTheScreen();
  expect(onSaved).not.toHaveBeenCalled();
});

test('an InputError shows its own message', async () => {
  await runAction(() => Promise.reject(new InputError('A route can have up to 300 stops.')));

  expect(screen.getByText('A route can have up to 300 stops.')).toBeOnTheScreen();
});
