import { type Listener, type Subscription, watchSensor } from './watchSensor';

jest.useFakeTimers();

function createSensor() {
  const remove = jest.fn();
  const subscribe = jest
    .fn<Promise<Subscription>, [Listener<number>]>()
    .mockResolvedValue({ remove });
  const emitValue = (value: number) => subscribe.mock.lastCall?.[0](value);
  return { subscribe, remove, emitValue };
}

it('reports values only until it is unsubscribed', () => {
  const sensor = createSensor();
  const listener = jest.fn();
  const unsubscribe = watchSensor(sensor.subscribe, listener);

  sensor.emitValue(1);
  unsubscribe();
  sensor.emitValue(2);

  expect(listener.mock.calls).toEqual([[1]]);
});

it('removes an established subscription', async () => {
  const sensor = createSensor();
  const unsubscribe = watchSensor(sensor.subscribe, jest.fn());
  await jest.runAllTimersAsync();

  unsubscribe();
  await jest.runAllTimersAsync();

  expect(sensor.remove).toHaveBeenCalledTimes(1);
});

it('removes a subscription that arrives after the unsubscribe call', async () => {
  const sensor = createSensor();
  const unsubscribe = watchSensor(sensor.subscribe, jest.fn());

  unsubscribe();
  await jest.runAllTimersAsync();

  expect(sensor.remove).toHaveBeenCalledTimes(1);
});
