import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressControl, setUpGoalScreenTests } from '../../testing/goalScreens';
import { AppProviders } from '../AppProviders';
import { PhoneDatePicker } from './phoneDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

setUpGoalScreenTests();

const onConfirm = jest.fn();
const onCancel = jest.fn();

function getNativeProps() {
  return Platform.OS === 'android'
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
    : screen.UNSAFE_getByType('NativePicker').props;
}

async function confirmValue(value: Date) {
  act(() => getNativeProps().onValueChange({}, value));
  if (Platform.OS === 'ios') await pressControl('button', /^Set/);
}

function renderPicker(mode: 'date' | 'time', initialValue: string) {
  render(<PhoneDatePicker {...{ mode, initialValue, onConfirm, onCancel }} />, {
    wrapper: AppProviders,
  });
}

it('opens on the local day of the initial date', () => {
  renderPicker('date', '2027-03-10');

  expect(getNativeProps().value).toEqual(new Date(2027, 2, 10, 12));
});

it('confirms a calendar date', async () => {
  renderPicker('date', '2027-03-10');

  await confirmValue(new Date(2027, 2, 14, 23, 30));

  expect(onConfirm.mock.calls).toEqual([['2027-03-14']]);
});

it('confirms a time of day', async () => {
  renderPicker('time', '09:00');

  await confirmValue(new Date(2025, 0, 15, 18, 5));

  expect(onConfirm.mock.calls).toEqual([['18:05']]);
});

it('cancels without a value', async () => {
  renderPicker('date', '2027-03-10');

  if (Platform.OS === 'android') act(() => getNativeProps().onDismiss());
  else await pressControl('button', 'Close');

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

it('does not reopen the Android dialog when a callback changes', () => {
  renderPicker('date', '2027-03-10');

  screen.rerender(
    <PhoneDatePicker
      mode="date"
      initialValue="2027-03-10"
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
    />,
  );

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
