import type { PermissionAdapter, PermissionState } from '@/lib/adapters';

export interface FakePermission extends PermissionAdapter {
  setPermission: (state: PermissionState) => void;
}

/** A request is granted, unless the permission has been denied before. */
export function createFakePermission(initialState: PermissionState): FakePermission {
  let state = initialState;

  return {
    getPermission: async () => state,
    async requestPermission() {
      if (state === 'undetermined') state = 'granted';
      return state;
    },
    setPermission(newState) {
      state = newState;
    },
  };
}
