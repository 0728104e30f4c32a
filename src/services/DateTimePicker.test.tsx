import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_DATE = new Date('2027-01-04T09:00:00Z');
const PICKED_DATE = new Date('2027-01-06T18:30:45Z');
const PICKED_MINUTE = new Date('2027-01-06T18:30:00Z');

const onChange = jest.fn();
const onClose = jest.fn();

function createPicker(props = {}) {
  return (
    <DateTimePicker
      uses24HourClock
      label="Taken at"
      mode="datetime"
      value={INITIAL_DATE}
      isDark={false}
      onChange={onChange}
      onClose={onClose}
      {...props}
    />
  );
}

const getWheelProps = () => NativePicker.mock.lastCall[0];
const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

if (Platform.OS === 'ios') {
  it('shows a labelled wheel in the theme of the app', () => {
    render(createPicker({ isDark: true }));
    expect(getWheelProps()).toMatchObject({
      accessibilityLabel: 'Taken at',
      display: 'spinner',
      mode: 'datetime',
      value: INITIAL_DATE,
      themeVariant: 'dark',
    });
  });

  it('reports the picked minute and stays open', () => {
    render(createPicker());
    getWheelProps().onValueChange({}, PICKED_DATE);
    expect(onChange).toHaveBeenCalledWith(PICKED_MINUTE);
    expect(onClose).not.toHaveBeenCalled();
  });
} else {
  it('reports the date and closes after one dialog in date mode', () => {
    render(createPicker({ mode: 'date' }));
    getDialogOptions().onValueChange({}, PICKED_DATE);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(onChange).toHaveBeenCalledWith(PICKED_MINUTE);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('opens the time dialog on the picked date in datetime mode', () => {
    render(createPicker());
    getDialogOptions().onValueChange({}, PICKED_DATE);
    expect(getDialogOptions()).toMatchObject({ mode: 'time', value: PICKED_DATE, is24Hour: true });
    expect(onChange).not.toHaveBeenCalled();
  });

  it('reports the picked minute and closes after the time dialog', () => {
    render(createPicker());
    getDialogOptions().onValueChange({}, INITIAL_DATE);
    getDialogOptions().onValueChange({}, PICKED_DATE);
    expect(onChange.mock.calls).toEqual([[PICKED_MINUTE]]);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  describe.each(['onDismiss', 'onError'])('%s', (callbackName) => {
    it('of the date dialog closes without a change', () => {
      render(createPicker());
      getDialogOptions()[callbackName]();
      expect(onChange).not.toHaveBeenCalled();
      expect(onClose).toHaveBeenCalledTimes(1);
    });

    it('of the time dialog closes without a change', () => {
      render(createPicker());
      getDialogOptions().onValueChange({}, PICKED_DATE);
      getDialogOptions()[callbackName]();
      expect(onChange).not.toHaveBeenCalled();
      expect(onClose).toHaveBeenCalledTimes(1);
    });
  });

  it('does not open another dialog when it renders again', () => {
    render(createPicker()).rerender(createPicker({ value: PICKED_DATE }));
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('dismisses both dialogs on unmount, also when a dismissal rejects', () => {
    DateTimePickerAndroid.dismiss.mockRejectedValueOnce(new Error('E_NO_ACTIVITY'));
    render(createPicker()).unmount();
    expect(DateTimePickerAndroid.dismiss.mock.calls).toEqual([['date'], ['time']]);
  });
}
