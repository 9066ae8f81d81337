import { fireEvent, render, screen } from '@testing-library/react-native';
import { type Calendar, getCalendars } from 'expo-localization';
import { Platform } from 'react-native';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-localization');

// UTC-10, which is not the zone that `Date` uses.
beforeEach(() => {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone: 'Pacific/Honolulu' } as Calendar]);
});

afterEach(() => jest.restoreAllMocks());

function renderPicker(onSelect = jest.fn(), onDismiss = jest.fn()) {
  render(
    <DatePicker
      value="2027-01-07"
      maxDate="2027-01-20"
      onSelect={onSelect}
      onDismiss={onDismiss}
    />,
  );
  return screen.root;
}

it.each([
  { platform: 'ios', display: 'inline' },
  { platform: 'android', display: 'default' },
] as const)('uses the $display display on $platform', ({ platform, display }) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(renderPicker()).toHaveProp('display', display);
});

it('shows value in the present time zone', () => {
  expect(renderPicker()).toHaveProp('value', new Date('2027-01-07T12:00:00-10:00'));
});

it('allows the whole day of maxDate', () => {
  expect(renderPicker()).toHaveProp('maximumDate', new Date('2027-01-20T23:59:59-10:00'));
});

it.each(['00:00', '23:59'])('reports the local date of a selection at %s', (time) => {
  const onSelect = jest.fn();

  fireEvent(renderPicker(onSelect), 'valueChange', {}, new Date(`2027-01-09T${time}:00-10:00`));

  expect(onSelect).toHaveBeenCalledWith('2027-01-09');
});

it.each([
  { platform: 'ios', expectedCount: 0 },
  { platform: 'android', expectedCount: 1 },
] as const)(
  'calls onDismiss $expectedCount times for a selection on $platform',
  ({ platform, expectedCount }) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const onDismiss = jest.fn();

    fireEvent(renderPicker(jest.fn(), onDismiss), 'valueChange', {}, new Date(2027, 0, 9));

    expect(onDismiss).toHaveBeenCalledTimes(expectedCount);
  },
);
