import { useNavigation } from '@react-navigation/native';

import type { StackNavigation } from '@/types/navigation';

export function useStackNavigation(): StackNavigation {
  return useNavigation<StackNavigation>();
}

/** The returned function does nothing if the user has already left the screen. */
export function useCloseScreen(): () => void {
  const navigation = useStackNavigation();

  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
