import { useIsFetching } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { queryClient } from '../api/queries';
import { useTranslation } from '../i18n';
import { Button } from './Button';

export function Page({ title, children }: { title: string; children: ReactNode }) {
  const { t } = useTranslation();
  const isFetching = useIsFetching() > 0;
  return (
    <div className="stack">
      <header className="row row-spread">
        <h1>{title}</h1>
        <Button aria-busy={isFetching} onClick={() => void queryClient.invalidateQueries()}>
          {t('common.refresh')}
        </Button>
      </header>
      {children}
    </div>
  );
}
