import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/hooks/app/use-dialogs';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';

/** Asks before a gesture, a button or Android's back button closes the screen. */
export function useDiscardConfirmation(hasUnsavedInput: boolean): void {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { confirmDestructiveAction } = useDialogs();

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    void confirmDestructiveAction({
      title: t('forms.discardTitle'),
      confirmLabel: t('forms.discard'),
      dismissLabel: t('forms.keepEditing'),
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}
