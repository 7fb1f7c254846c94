import { useState } from 'react';
import { useCallQuery } from '../api/queries';
import { useTranslation } from '../i18n';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { QueryView } from './QueryView';

/** A click enlarges the photo. */
export function Photo({ photoId, description }: { photoId: string; description: string }) {
  const { t } = useTranslation();
  const [isEnlarged, setIsEnlarged] = useState(false);
  // A photo never changes, and each fetch writes the staff log.
  const query = useCallQuery('getPhoto', { photo_id: photoId }, { staleTime: 'static' });
  return (
    <div className="photo-frame">
      <QueryView query={query}>
        {({ photo }) => {
          const image = <img src={`data:image/jpeg;base64,${photo}`} alt={description} />;
          return (
            <>
              <button type="button" className="photo" onClick={() => setIsEnlarged(true)}>
                {image}
              </button>
              {isEnlarged && (
                <Dialog title={description} onClose={() => setIsEnlarged(false)}>
                  {image}
                  <Button onClick={() => setIsEnlarged(false)}>{t('common.close')}</Button>
                </Dialog>
              )}
            </>
          );
        }}
      </QueryView>
    </div>
  );
}
