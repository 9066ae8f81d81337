import { AppState, type AppStateStatus } from 'react-native';

/** Lets an adapter's test emit React Native app states to the listener that was added last. */
export function mockAppState() {
  const remove = jest.fn();
  const addEventListener = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove });
  const emitState = (state: AppStateStatus) => addEventListener.mock.lastCall?.[1](state);
  return { remove, emitState };
}
