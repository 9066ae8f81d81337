import { act } from 'react';

import type { Unsubscribe } from '../../src/services/sensors';

/** Lets a test emit events to the listeners of a `watch…` service call. */
export class FakeEventSource<Event> {
  private readonly listeners = new Set<(event: Event) => void>();

  get listenerCount(): number {
    return this.listeners.size;
  }

  readonly addListener = (listener: (event: Event) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Delivers `event` and waits for the renders that it causes. */
  async emitEvent(event: Event): Promise<void> {
    await act(() => {
      for (const listener of [...this.listeners]) listener(event);
      return Promise.resolve();
    });
  }
}
