import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Adapters } from '@/lib/adapters';

interface OpenDialog {
  title: string;
  message?: string;
  buttons: { label: string; isDestructive?: boolean; onPress: () => void }[];
}

export interface FakeDialogs {
  store: StoreApi<{ dialog: OpenDialog | null }>;
  showDialog: Adapters['showDialog'];
}

export function createFakeDialogs(): FakeDialogs {
  const store: FakeDialogs['store'] = createStore(() => ({ dialog: null }));

  return {
    store,
    showDialog: ({ title, message, options, dismissLabel }) =>
      new Promise((resolve) => {
        const buttons = [...options, { label: dismissLabel, value: null }].map(
          ({ value, ...button }) => ({
            ...button,
            onPress() {
              store.setState({ dialog: null });
              resolve(value);
            },
          }),
        );
        store.setState({ dialog: { title, message, buttons } });
      }),
  };
}
