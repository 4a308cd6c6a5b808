import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAdapters, useSession } from '@/hooks/app/contexts';
import { useAction } from '@/hooks/app/use-action';
import { useDialogs } from '@/hooks/app/use-dialogs';
import type { PhotoSource, PickedPhoto } from '@/lib/adapters';

interface PhotoUpload {
  localUri?: string;
  isPending: boolean;
  error: Error | null;
  choosePhoto: () => void;
  retryUpload: () => void;
}

/** `onChange` gets an empty URL while an upload is unfinished, so the form cannot save without it. */
export function usePhotoUpload(onChange: (photoUrl: string) => void): PhotoUpload {
  const { t } = useTranslation();
  const { pickPhoto, showDialog } = useAdapters();
  const { offerSystemSettings } = useDialogs();
  const { api } = useSession();

  const upload = useMutation({
    mutationFn: (photo: PickedPhoto) => api.uploadPhoto(photo.file),
    onMutate: () => onChange(''),
    onSuccess: (photoUrl) => onChange(photoUrl),
  });

  const choice = useAction(async () => {
    const source = await showDialog<PhotoSource>({
      title: t('photo.add'),
      options: [
        { label: t('photo.takePhoto'), value: 'camera' },
        { label: t('photo.chooseFromLibrary'), value: 'library' },
      ],
      dismissLabel: t('common.cancel'),
    });
    const photo = source && (await pickPhoto(source));
    if (photo === 'denied') await offerSystemSettings(t('permissions.cameraNeeded'));
    else if (photo) upload.mutate(photo);
  });

  return {
    localUri: upload.variables?.uri,
    isPending: upload.isPending || choice.isPending,
    error: upload.error,
    choosePhoto: choice.run,
    retryUpload() {
      if (upload.variables) upload.mutate(upload.variables);
    },
  };
}
