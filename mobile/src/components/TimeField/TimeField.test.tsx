import type { ReactElement } from 'react';
import { pressButton, renderComponent } from '../../../test/renderApp';
import type { DateTimePicker, DateTimePickerViewProps } from '../../services/dateTimePicker';
import { Button } from '../Button/Button';
import { TimeField } from './TimeField';

function FakePicker({ onChange }: DateTimePickerViewProps): ReactElement {
  return <Button label="Pick 09:30" onPress={() => onChange(new Date(2027, 0, 12, 9, 30))} />;
}

/** Opens the picker and selects 09:30. Returns the field's `onChange` mock. */
async function pickTime(presentation: DateTimePicker['presentation']): Promise<jest.Mock> {
  const onChange = jest.fn();
  await renderComponent(<TimeField label="First" value={420} onChange={onChange} />, {
    services: { dateTimePicker: { presentation, View: FakePicker } },
  });
  await pressButton('First, 07:00');
  await pressButton('Pick 09:30');
  return onChange;
}

test('a dialog picker changes the value at once', async () => {
  const onChange = await pickTime('dialog');

  expect(onChange).toHaveBeenCalledWith(570);
});

test('an inline picker changes the value on Done', async () => {
  const onChange = await pickTime('inline');

  await pressButton('Done');

  expect(onChange.mock.calls).toEqual([[570]]);
});

test('closing an inline picker keeps the value', async () => {
  const onChange = await pickTime('inline');

  await pressButton('Close');

  expect(onChange).not.toHaveBeenCalled();
});
