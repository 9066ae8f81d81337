import { SerialSaver } from './SerialSaver';

function createSaver() {
  const saveItem = jest.fn<Promise<void>, [string]>().mockResolvedValue();
  const onChange = jest.fn();
  return { saver: new SerialSaver<string>(saveItem, onChange), saveItem, onChange };
}

async function createFailedSaver() {
  const context = createSaver();
  context.saveItem.mockRejectedValueOnce(new Error('ENOSPC'));
  context.saver.addItem('a');
  context.saver.addItem('b');
  await context.saver.waitUntilIdle();
  context.saveItem.mockClear();
  return context;
}

it('saves one item at a time', () => {
  const { saver, saveItem } = createSaver();

  saver.addItem('a');
  saver.addItem('b');

  expect(saveItem.mock.calls).toEqual([['a']]);
});

it('keeps a failed item and those behind it', async () => {
  const { onChange } = await createFailedSaver();

  expect(onChange).toHaveBeenLastCalledWith({
    items: ['a', 'b'],
    failure: { error: new Error('ENOSPC') },
  });
});

it('saves each item once and in order after two calls of retrySave', async () => {
  const { saver, saveItem } = await createFailedSaver();

  saver.retrySave();
  saver.retrySave();
  await saver.waitUntilIdle();

  expect(saveItem.mock.calls).toEqual([['a'], ['b']]);
});

it('saves only a new item after the failed ones were removed', async () => {
  const { saver, saveItem } = await createFailedSaver();

  saver.removeFailedItems();
  saver.addItem('c');
  await saver.waitUntilIdle();

  expect(saveItem.mock.calls).toEqual([['c']]);
});

it('does not remove an item that is being saved', () => {
  const { saver } = createSaver();
  saver.addItem('a');

  expect(saver.removeFailedItems()).toEqual([]);
});
