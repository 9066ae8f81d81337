import { getUserMessage, StorageError, UserFacingError } from './errors';

it.each([
  [new StorageError('jobNotFound', 'No record'), 'This job is not on this phone.'],
  [new UserFacingError('Invalid', { userMessage: 'Enter a name.' }), 'Enter a name.'],
  [new TypeError('undefined is not a function'), 'Fallback'],
])('converts %s to "%s"', (error, expectedMessage) => {
  expect(getUserMessage(error, 'Fallback')).toBe(expectedMessage);
});
