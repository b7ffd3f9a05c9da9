import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button.tsx';
import { Field } from '../../../components/fields/Field.tsx';
import {
  useFormField,
  type FormFieldProps,
} from '../../../components/forms/useFormField.ts';
import { IconButton } from '../../../components/IconButton.tsx';
import { Row } from '../../../components/Layout.tsx';
import { lightTheme } from '../../../constants/theme.ts';
import { radii, spacing } from '../../../constants/tokens.ts';
import { useLogoQuery, useLogoUpload } from '../../../services/logoService.ts';
import { getErrorMessage } from '../../../utils/errorMessages.ts';

/** Its value is a logo's id or null. The preview is on white, like the page. */
export function FormLogoField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  const { field, error } = useFormField(props);
  const logoId = field.value as string | null;
  const logoQuery = useLogoQuery(logoId);
  const upload = useLogoUpload(field.onChange);
  const failure = upload.error ?? logoQuery.error;
  return (
    <Field
      label={t('admin.fields.logoId')}
      hint={t('logo.hint')}
      error={failure ? getErrorMessage(failure) : error}>
      <Row wraps>
        {logoId !== null && (
          <View style={styles.preview}>
            {logoQuery.data && (
              <Image
                accessible
                aria-label={t('logo.preview')}
                source={{ uri: logoQuery.data.dataUri }}
                resizeMode="contain"
                style={styles.image}
              />
            )}
          </View>
        )}
        <Button
          isCompact
          variant="secondary"
          icon={ImagePlus}
          label={t(logoId ? 'logo.replace' : 'logo.choose')}
          isBusy={upload.isPending}
          onPress={() => upload.mutate()}
        />
        {logoId !== null && (
          <IconButton
            icon={Trash}
            label={t('logo.remove')}
            onPress={() => field.onChange(null)}
          />
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: 156,
    height: 64,
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.md,
    borderColor: lightTheme.border,
    backgroundColor: lightTheme.canvas,
  },
  image: { flex: 1 },
});
