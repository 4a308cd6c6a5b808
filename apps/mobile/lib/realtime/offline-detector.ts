export const OFFLINE_DELAY_MS = 1500;

/** Returns a connection listener that ignores a short gap, such as the one for a token refresh. */
export function createOfflineDetector(
  onChange: (isOffline: boolean) => void,
): (isConnected: boolean) => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  return (isConnected) => {
    if (isConnected) {
      clearTimeout(timer);
      timer = undefined;
      onChange(false);
    } else {
      timer ??= setTimeout(() => onChange(true), OFFLINE_DELAY_MS);
    }
  };
}
