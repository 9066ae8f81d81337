import { redactError } from './redactError';

function buildError(message: string, properties: object = {}) {
  return Object.assign(new Error(message), { stack: `Error: ${message}` }, properties);
}

it('omits a message that quotes user data', () => {
  expect(redactError(buildError('clientName "Dana Whitfield" is invalid'))).toEqual(['Error']);
});

it('keeps the code and the technical phrase of a native error', () => {
  const error = buildError('/cache/Dana-Whitfield.pdf: No space left on device', {
    code: 'ENOSPC',
  });

  expect(redactError(error)).toEqual(['Error: ENOSPC: no space left']);
});

it('omits a code that is free text', () => {
  expect(redactError(buildError('', { code: 'Elm Street' }))).toEqual(['Error']);
});

it('keeps the function and position of a Hermes frame, without its path', () => {
  const stack = 'Error\n    at saveJob (address at /var/containers/main.jsbundle:1:52817)';

  expect(redactError(buildError('', { stack }))).toEqual(['Error', '  at saveJob 1:52817']);
});

it('omits a line of the message that has the form of a frame', () => {
  expect(redactError(buildError('Meet\n    at Whitfield (Monday:10:30)'))).toEqual(['Error']);
});

it('describes a thrown string by its type alone', () => {
  expect(redactError(buildError('', { cause: 'dana@example.com' }))).toEqual([
    'Error',
    'Caused by',
    'Thrown string',
  ]);
});

it('follows a circular cause three times', () => {
  const error = buildError('');
  error.cause = error;

  expect(redactError(error)).toHaveLength(7);
});
