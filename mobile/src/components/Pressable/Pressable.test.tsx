import { fireEvent, render, screen } from '@testing-library/react-native';
import { createTestServices, TEST_NOW } from '../../../test/createTestServices';
import { createFakeClock } from '../../../test/fakes';
import { ServicesContext } from '../../services/ServicesContext';
import { Pressable } from './Pressable';

const POINT = { pageX: 100, pageY: 200 };

/** Renders the buttons "First" and "Second". `onPress` receives the pressed button's label. */
function renderButtons() {
  const clock = createFakeClock(TEST_NOW);
  const services = createTestServices({ clock });
  const onPress = jest.fn();
  const createButtons = (labels: string[]) => (
    <ServicesContext value={services}>
      {labels.map((label, index) => (
        <Pressable key={index} aria-label={label} onPress={() => onPress(label)} />
      ))}
    </ServicesContext>
  );
  render(createButtons(['First', 'Second']));
  return {
    getPressedLabels: () => onPress.mock.calls.flat(),
    setLabels: (labels: string[]) => screen.rerender(createButtons(labels)),
    pressAt(label: string, elapsedMs: number, nativeEvent: object = POINT) {
      clock.setNow(new Date(TEST_NOW.getTime() + elapsedMs));
      fireEvent.press(screen.getByLabelText(label), { nativeEvent });
    },
  };
}

test('the second tap of a double tap does not press another control', () => {
  const { pressAt, getPressedLabels } = renderButtons();

  pressAt('First', 0);
  pressAt('Second', 150, { pageX: 105, pageY: 195 });

  expect(getPressedLabels()).toEqual(['First']);
});

test('the second tap of a double tap does not press a recycled control', () => {
  const { pressAt, setLabels, getPressedLabels } = renderButtons();

  pressAt('First', 0);
  setLabels(['Second']);
  pressAt('Second', 150);

  expect(getPressedLabels()).toEqual(['First']);
});

test.each([
  ['on the same control', 'First', 150, POINT],
  ['after the timeout', 'Second', 301, POINT],
  ['at another point', 'Second', 150, { pageX: 144, pageY: 200 }],
  ['after the clock went back', 'Second', -150, POINT],
])('a second tap %s is a press', (_, label, elapsedMs, point) => {
  const { pressAt, getPressedLabels } = renderButtons();

  pressAt('First', 0);
  pressAt(label, elapsedMs, point);

  expect(getPressedLabels()).toEqual(['First', label]);
});

test.each([
  ['a screen reader', {}],
  ['a keyboard', { pageX: 0, pageY: 0 }],
])('every activation by %s is a press', (_, nativeEvent) => {
  const { pressAt, getPressedLabels } = renderButtons();

  pressAt('First', 0, nativeEvent);
  pressAt('Second', 150, nativeEvent);

  expect(getPressedLabels()).toEqual(['First', 'Second']);
});
