import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createTestServices } from '../../../test/createTestServices';
import { ServicesContext } from '../../services/ServicesContext';
import { Stepper } from './Stepper';

function renderStepper(value: number): jest.Mock {
  const onChange = jest.fn();
  render(
    <ServicesContext value={createTestServices()}>
      <Stepper aria-label="Lead time" value={value} min={5} max={60} onChange={onChange} />
    </ServicesContext>,
  );
  return onChange;
}

test('a typed number above max is clamped', () => {
  const onChange = renderStepper(10);

  fireEvent.changeText(screen.getByLabelText('Lead time'), '75');

  expect(onChange).toHaveBeenCalledWith(60);
});

test('a first digit below min stays in the input without changing the value', () => {
  const onChange = renderStepper(10);

  fireEvent.changeText(screen.getByLabelText('Lead time'), '2');

  expect(screen.getByLabelText('Lead time')).toHaveDisplayValue('2');
  expect(onChange).not.toHaveBeenCalled();
});

test('a step announces the new value', () => {
  renderStepper(10);

  fireEvent.press(screen.getByRole('button', { name: 'Increase Lead time' }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('11');
});

test('the decrease button is disabled at min', () => {
  renderStepper(5);

  expect(screen.getByRole('button', { name: 'Decrease Lead time' })).toBeDisabled();
});
