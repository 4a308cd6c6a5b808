import { Linking } from 'react-native';

import { useAdapters } from './contexts';
import { useAction } from './use-action';

/** Returns a function that opens an absolute URL, or a path on the server, in the browser. */
export function useOpenUrl(): (url: string) => void {
  const { apiUrl } = useAdapters();
  return useAction((url: string) => Linking.openURL(new URL(url, apiUrl).href)).run;
}
