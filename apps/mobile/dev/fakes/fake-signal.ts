import { createStore } from 'zustand/vanilla';

import type { BooleanSignal } from '@/lib/adapters';

export interface FakeSignal extends BooleanSignal {
  setValue: (value: boolean) => void;
}

export function createFakeSignal(): FakeSignal {
  const store = createStore(() => true);

  return {
    setValue: store.setState,
    subscribe(listener) {
      listener(store.getState());
      return store.subscribe(listener);
    },
  };
}
