import { type Calendar, getCalendars } from 'expo-localization';

import { mockAppState } from '../../test/mockAppState';
import { createClock } from './clock';

jest.mock('expo-localization');

function mockTimeZone(timeZone: string | null) {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone } as Calendar]);
}

it('reports the new offset after a time zone change in the background', () => {
  const { emitState } = mockAppState();
  mockTimeZone('America/Phoenix');
  const clock = createClock();

  mockTimeZone('Pacific/Honolulu');
  emitState('active');

  expect(clock.getCurrentTime().utcOffsetMinutes).toBe(-600);
});

it.each([null, 'Not/AZone'])('uses the offset of Date for time zone %s', (timeZone) => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(-330);
  mockTimeZone(timeZone);

  expect(createClock().getUtcOffsetMinutes(0)).toBe(330);
});
