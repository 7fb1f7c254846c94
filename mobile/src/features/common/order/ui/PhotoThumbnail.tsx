import { useState } from 'react';
import { Pressable } from 'react-native';
import { useCallQuery } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { createStyles } from '@/shared/theme';
import { Button, Dialog, Icon, Spinner } from '@/shared/ui';
import { JpegImage } from './JpegImage';

/** Pressing it enlarges the photo, or retries a failed download. */
export function PhotoThumbnail({ photoId, label }: { photoId: string; label: string }) {
  const { t } = useTranslation(['order', 'common']);
  const styles = useStyles();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const { data, status, retry } = useCallQuery(
    'getOrderPhoto',
    { photo_id: photoId },
    { staleTimeMs: Infinity },
  );
  const closeDialog = () => setIsEnlarged(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label={status === 'failed' ? t('photos.reload', { label }) : label}
        onPress={() => (data ? setIsEnlarged(true) : retry())}
        style={({ pressed }) => [styles.frame, pressed && styles.pressed]}
      >
        {data && <JpegImage variant="thumbnail" base64={data.photo} label={label} />}
        {status === 'loading' && <Spinner />}
        {status === 'failed' && <Icon name="refresh" tone="onTint" />}
      </Pressable>
      {isEnlarged && data && (
        <Dialog
          title={label}
          onClose={closeDialog}
          actions={
            <Button variant="outline" label={t('common:actions.close')} onPress={closeDialog} />
          }
        >
          <JpegImage variant="preview" base64={data.photo} label={label} />
        </Dialog>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, opacity, radii }) => ({
  frame: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.muted,
  },
  pressed: { opacity: opacity.pressed },
}));
