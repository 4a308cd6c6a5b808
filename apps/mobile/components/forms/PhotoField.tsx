import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Spinner } from '@/components/ui/Spinner';
import { Surface } from '@/components/ui/Surface';
import { Touchable } from '@/components/ui/Touchable';
import { usePhotoUpload } from '@/hooks/forms/use-photo-upload';
import { formatError } from '@/lib/i18n/format-error';
import { cornerRadius, space } from '@/theme/tokens';

interface PhotoFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

export function PhotoField<Values extends FieldValues>({
  control,
  name,
}: PhotoFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name, rules: { required: true } });
  const upload = usePhotoUpload(field.onChange);
  const previewUrl: string = upload.localUri ?? field.value;
  const label = t(previewUrl ? 'photo.change' : 'photo.add');

  return (
    <View style={styles.field}>
      <Touchable
        aria-label={label}
        aria-busy={upload.isPending}
        disabled={upload.isPending}
        onPress={upload.choosePhoto}
        style={styles.field}
      >
        <View>
          <Avatar url={previewUrl} diameter={100} placeholderIcon="camera" />
          {upload.isPending && (
            <Surface color="photoOverlay" style={[StyleSheet.absoluteFill, styles.overlay]}>
              <Spinner color="textOnFill" />
            </Surface>
          )}
        </View>
        <AppText variant="secondaryStrong" color="accentText">
          {label}
        </AppText>
      </Touchable>
      {upload.error ? (
        <>
          <ErrorText message={formatError(upload.error)} isCentered />
          <Button
            variant="danger"
            shape="compact"
            icon="refresh"
            label={t('photo.failed')}
            onPress={upload.retryUpload}
          />
        </>
      ) : (
        fieldState.error && (
          <ErrorText
            message={t(upload.isPending ? 'photo.stillUploading' : 'photo.required')}
            isCentered
          />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: space.xs },
  overlay: { justifyContent: 'center', borderRadius: cornerRadius.round },
});
