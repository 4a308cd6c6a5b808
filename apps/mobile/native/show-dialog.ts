import { Alert, type AlertButton } from 'react-native';

import type { DialogRequest } from '@/lib/adapters';

/** On iOS an alert has a window of its own, so it also appears while a modal is being dismissed. */
export function showDialog<Value>(request: DialogRequest<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    const reportDismissal = () => resolve(null);
    // Android puts the last button in the confirming position.
    const buttons: AlertButton[] = [
      { text: request.dismissLabel, style: 'cancel', onPress: reportDismissal },
      ...request.options.map<AlertButton>(({ label, value, isDestructive }) => ({
        text: label,
        style: isDestructive ? 'destructive' : 'default',
        onPress: () => resolve(value),
      })),
    ];
    // Android calls onDismiss for the back button, a tap outside and a replacing alert.
    Alert.alert(request.title, request.message, buttons, {
      cancelable: true,
      onDismiss: reportDismissal,
    });
  });
}
