import { buildPhoto } from '../../../test/builders/buildPhoto';
import { getStartDate } from './certificateContent';

it.each([
  [null, '2027-03-01'],
  ['2027-03-09', '2027-03-01'],
  ['2027-02-01', '2027-02-01'],
])('starts a job that was completed on %p on %p', (completedOn, expectedDate) => {
  const firstPhoto = buildPhoto({ capturedAtUtc: '2027-03-01T15:00:00.000Z' });

  expect(getStartDate(firstPhoto, completedOn)).toBe(expectedDate);
});
