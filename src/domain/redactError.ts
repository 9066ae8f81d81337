import { compact } from 'es-toolkit';

const MAX_CAUSE_DEPTH = 3;
const MAX_FRAME_COUNT = 5;

/** The code of a native module's error, such as "ERR_UNABLE_TO_WRITE" or "ENOSPC". */
const ERROR_CODE_PATTERN = /^E[A-Z_]{2,60}$/;

/** Captures a frame's function name and position, and leaves out its path. */
const STACK_FRAME_PATTERN = /^ {4}at (?:async |new )?([\w$.?<>]+) \(.*:(\d+:\d+)\)$/gm;

/** The only parts of a message that are kept. Any other part could quote what the user typed. */
const TECHNICAL_PHRASES = [
  'already exists',
  'cannot read property',
  'database or disk is full',
  'does not exist',
  "doesn't exist",
  'has been rejected',
  'invalid time value',
  'is not a function',
  'json parse error',
  'maximum call stack',
  'maximum update depth',
  'no space left',
  'no such file',
  'not available',
  'not permitted',
  'not supported',
  'out of memory',
  'outofmemoryerror',
  'permission denied',
  'read-only',
  'timed out',
];

function formatHeadline(error: Error): string {
  const code = 'code' in error ? String(error.code) : '';
  const message = error.message.toLowerCase();
  return compact([
    error.constructor.name,
    ERROR_CODE_PATTERN.test(code) && code,
    ...TECHNICAL_PHRASES.filter((phrase) => message.includes(phrase)),
  ]).join(': ');
}

function listStackFrames({ stack = '', message }: Error): string[] {
  return [...stack.replace(message, '').matchAll(STACK_FRAME_PATTERN)]
    .slice(0, MAX_FRAME_COUNT)
    .map((match) => `  at ${match.slice(1).join(' ')}`);
}

/** Returns lines that describe `error` and its causes by class, code and stack, with no user data. */
export function redactError(error: unknown, causeDepth = 0): string[] {
  if (!(error instanceof Error)) return [`Thrown ${typeof error}`];
  const lines = [formatHeadline(error), ...listStackFrames(error)];
  if (error.cause === undefined || causeDepth === MAX_CAUSE_DEPTH) return lines;
  return [...lines, 'Caused by', ...redactError(error.cause, causeDepth + 1)];
}
