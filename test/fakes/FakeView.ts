import { createElement } from 'react';

/** A host view that exposes its props. It does not import React Native, so it also loads in Node. */
export function FakeView(props: { testID: string }) {
  return createElement('View', props);
}
