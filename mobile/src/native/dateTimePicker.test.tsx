import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { DateTimePickerViewProps } from '../services/dateTimePicker';
import { createDateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_DATE = new Date('2027-01-12T08:30:00Z');
const CHANGE_EVENT = { nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: 0 } };
const PROPS: DateTimePickerViewProps = {
  mode: 'time',
  value: new Date('2027-01-12T07:00:00Z'),
  is24Hour: true,
  isDark: true,
  accentColor: '#44c391',
  onChange: jest.fn(),
  onDismiss: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  const getNativeProps = () => jest.mocked(NativePicker).mock.lastCall?.[0];
  const { View } = createDateTimePicker();

  test.each([
    [true, 'en-GB'],
    [false, 'en-US'],
  ])('is24Hour %s selects the locale %s', (is24Hour, locale) => {
    render(<View {...PROPS} is24Hour={is24Hour} />);

    expect(getNativeProps()).toMatchObject({ display: 'spinner', locale });
  });

  test('a date is picked from a calendar in the theme of the app', () => {
    render(<View {...PROPS} mode="date" />);

    expect(getNativeProps()).toMatchObject({
      display: 'inline',
      themeVariant: 'dark',
      accentColor: '#44c391',
    });
  });

  test('a change reaches onChange', () => {
    render(<View {...PROPS} />);

    getNativeProps()?.onValueChange?.(CHANGE_EVENT, PICKED_DATE);

    expect(PROPS.onChange).toHaveBeenCalledWith(PICKED_DATE);
  });
});

describe('on Android', () => {
  const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];

  function renderDialog() {
    jest.replaceProperty(Platform, 'OS', 'android');
    const { View } = createDateTimePicker();
    return { View, ...render(<View {...PROPS} />) };
  }

  test('mounting opens the dialog', () => {
    renderDialog();

    expect(getDialogOptions()).toMatchObject({ mode: 'time', value: PROPS.value, is24Hour: true });
  });

  test('new props do not reopen the dialog', () => {
    const { View, rerender } = renderDialog();

    rerender(<View {...PROPS} value={PICKED_DATE} onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('confirming calls the latest onChange', () => {
    const { View, rerender } = renderDialog();
    const onChange = jest.fn();
    rerender(<View {...PROPS} onChange={onChange} />);

    getDialogOptions()?.onValueChange?.(CHANGE_EVENT, PICKED_DATE);

    expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
  });

  test('cancelling calls onDismiss', () => {
    renderDialog();

    getDialogOptions()?.onDismiss?.();

    expect(PROPS.onDismiss).toHaveBeenCalledTimes(1);
  });

  test('unmounting closes the dialog', () => {
    renderDialog().unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});
