import type { ReactElement } from 'react';
import { pressButton, renderComponent } from '../../test/renderApp';
import { BackButton } from '../components/BackButton/BackButton';
import { Button } from '../components/Button/Button';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

function Editor({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const { leaveWithoutPrompt } = useUnsavedChangesGuard(hasChanges);
  return (
    <>
      <BackButton />
      <Button label="Save" onPress={leaveWithoutPrompt} />
    </>
  );
}

test('an editor without changes closes at once', async () => {
  const { navigation } = await renderComponent(<Editor hasChanges={false} />);

  await pressButton('Back');

  expect(navigation.getCurrentRoute()?.name).toBe('Previous');
});

test('"Keep editing" leaves an editor with changes open', async () => {
  const { navigation } = await renderComponent(<Editor hasChanges />);

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(navigation.getCurrentRoute()?.name).toBe('Current');
});

test('"Discard" closes an editor with changes', async () => {
  const { navigation } = await renderComponent(<Editor hasChanges />);

  await pressButton('Back');
  await pressButton('Discard');

  expect(navigation.getCurrentRoute()?.name).toBe('Previous');
});

test('leaveWithoutPrompt closes an editor with changes', async () => {
  const { navigation } = await renderComponent(<Editor hasChanges />);

  await pressButton('Save');

  expect(navigation.getCurrentRoute()?.name).toBe('Previous');
});
