import { DraftWriter } from './DraftWriter';

function createWriter() {
  const writeValues = jest.fn((_values: unknown) => Promise.resolve());
  const writer = new DraftWriter({ initialValues: '', writeValues, onStatusChange: jest.fn() });
  return { writer, writeValues };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('writes only the latest values after a pause of 500 ms', () => {
  const { writer, writeValues } = createWriter();

  writer.scheduleWrite('R');
  writer.scheduleWrite('Rot');
  jest.advanceTimersByTime(500);

  expect(writeValues.mock.calls).toEqual([['Rot']]);
});

it('writes every 2 s while typing never pauses', () => {
  const { writer, writeValues } = createWriter();

  setInterval(() => writer.scheduleWrite(Date.now()), 100);
  jest.advanceTimersByTime(4500);

  expect(writeValues).toHaveBeenCalledTimes(2);
});

it('writes at once on a flush', async () => {
  const { writer, writeValues } = createWriter();

  writer.scheduleWrite('Rot');
  await writer.flushWrite();

  expect(writeValues.mock.calls).toEqual([['Rot']]);
});

it('does not write unchanged values', async () => {
  const { writer, writeValues } = createWriter();

  writer.scheduleWrite('');
  await writer.flushWrite();

  expect(writeValues).not.toHaveBeenCalled();
});

it('cancels the scheduled write when stopped', () => {
  const { writer, writeValues } = createWriter();

  writer.scheduleWrite('Rot');
  writer.stopWriting();
  jest.runAllTimers();

  expect(writeValues).not.toHaveBeenCalled();
});

it('ignores changes after it is stopped', async () => {
  const { writer, writeValues } = createWriter();

  writer.stopWriting();
  writer.scheduleWrite('Rot');
  await writer.flushWrite();

  expect(writeValues).not.toHaveBeenCalled();
});

it('reports a failed write', async () => {
  const { writer, writeValues } = createWriter();
  writeValues.mockRejectedValueOnce(new Error('SQLITE_FULL'));

  writer.scheduleWrite('Rot');

  expect(await writer.flushWrite()).toBe('failed');
});

it('clears a failure when a later write succeeds', async () => {
  const { writer, writeValues } = createWriter();
  writeValues.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  writer.scheduleWrite('R');
  await writer.flushWrite();

  writer.scheduleWrite('Rot');

  expect(await writer.flushWrite()).toBe('saved');
});
