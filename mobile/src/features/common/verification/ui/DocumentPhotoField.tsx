import { usePhotoCapture } from '@/shared/device';
import { PhotoField, useFieldContext, useFieldError, type IconName } from '@/shared/ui';
import type { CaptureRoute } from '../model/captureRoute';

interface DocumentPhotoFieldProps {
  /** The enclosing screen, which reopens if the app is killed while the camera is open. */
  route: CaptureRoute;
  label: string;
  hint: string;
  icon: IconName;
}

/** Binds to the enclosing `form.AppField`, whose value is a base64 JPEG or the empty string. */
export function DocumentPhotoField({ route, ...fieldProps }: DocumentPhotoFieldProps) {
  const field = useFieldContext<string>();
  const fieldError = useFieldError();
  const { pickPhoto, isPicking, captureErrorMessage } = usePhotoCapture(route, field.handleChange);
  const base64 = field.state.value;

  return (
    <PhotoField
      {...fieldProps}
      uri={base64 === '' ? null : `data:image/jpeg;base64,${base64}`}
      error={captureErrorMessage ?? fieldError}
      loading={isPicking}
      onTakePhoto={() => void pickPhoto('camera')}
      onChoosePhoto={() => void pickPhoto('gallery')}
      onRemove={() => field.handleChange('')}
    />
  );
}
