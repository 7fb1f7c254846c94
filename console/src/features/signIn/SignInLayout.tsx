import type { ReactNode } from 'react';
import iconUrl from '../../assets/icon.png';
import { useTranslation } from '../../i18n';
import { LanguageSwitch } from '../../ui';

export function SignInLayout({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <main className="sign-in">
      <div className="card stack">
        <header>
          <img src={iconUrl} alt="" width={72} height={72} />
          <h1>{t('common.title')}</h1>
          <p className="meta">{t('signIn.intro')}</p>
        </header>
        {children}
      </div>
      <LanguageSwitch />
    </main>
  );
}
