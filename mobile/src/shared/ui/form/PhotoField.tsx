import { Image, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { createStyles } from '../../theme';
import type { IconName } from '../base';
import { Avatar, Button, IconButton, Row, Stack } from '../base';
import { Spinner } from '../feedback';
import type { FieldProps } from './Field';
import { Field } from './Field';
import { useControlStyles } from './useControlStyles';

interface PhotoFieldProps extends FieldProps {
  /** A `file:` or `data:` URI. */
  uri: string | null;
  onTakePhoto: () => void;
  onChoosePhoto: () => void;
  onRemove?: () => void;
  icon?: IconName;
  loading?: boolean;
}

export function PhotoField({
  uri,
  onTakePhoto,
  onChoosePhoto,
  onRemove,
  icon = 'camera-outline',
  loading,
  ...fieldProps
}: PhotoFieldProps) {
  const { t } = useTranslation();
  const controlStyles = useControlStyles();
  const styles = useStyles();
  return (
    <Field {...fieldProps}>
      <Stack
        padding="md"
        align="center"
        style={[styles.frame, fieldProps.error ? controlStyles.invalid : null]}
      >
        {uri ? (
          <Image
            source={{ uri }}
            accessible
            aria-label={fieldProps.label}
            resizeMode="contain"
            style={styles.photo}
          />
        ) : (
          <Avatar icon={icon} size="lg" />
        )}
        {loading && <Spinner />}
        <Row wrap justify="center" style={styles.actions}>
          <Button
            label={t('form.takePhoto')}
            variant="secondary"
            size="small"
            disabled={loading}
            onPress={onTakePhoto}
          />
          <Button
            label={t('form.choosePhoto')}
            variant="outline"
            size="small"
            disabled={loading}
            onPress={onChoosePhoto}
          />
        </Row>
        {uri && onRemove ? (
          <View style={styles.remove}>
            <IconButton
              icon="trash-outline"
              variant="outline"
              tone="danger"
              label={t('form.removePhoto')}
              onPress={onRemove}
            />
          </View>
        ) : null}
      </Stack>
    </Field>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  frame: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radii.control,
    backgroundColor: colors.canvas,
  },
  photo: { width: '100%', height: 176, borderRadius: radii.badge },
  actions: { alignSelf: 'stretch' },
  remove: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
