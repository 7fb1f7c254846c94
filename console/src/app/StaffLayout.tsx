import { signOut } from 'firebase/auth';
import { NavLink, Outlet, ScrollRestoration, useNavigate } from 'react-router';
import { useApi } from '../api/client';
import iconUrl from '../assets/icon.png';
import { drafts } from '../form/drafts';
import { useTranslation } from '../i18n';
import { Button, LanguageSwitch, requestConfirmation } from '../ui';
import { SECTIONS } from './sections';

export function StaffLayout({ staffName }: { staffName: string }) {
  const { t } = useTranslation();
  const { auth } = useApi();
  const navigate = useNavigate();

  async function handleSignOut() {
    const confirmation = { title: t('common.signOutTitle'), confirmLabel: t('common.signOut') };
    if (drafts.size > 0 && !(await requestConfirmation(confirmation))) return;
    await signOut(auth);
    await navigate('/');
  }

  return (
    <div className="staff-layout">
      <aside className="sidebar">
        <div className="wordmark">
          <img src={iconUrl} alt="" width={32} height={32} />
          {t('common.title')}
        </div>
        <nav>
          {SECTIONS.map((section) => (
            <NavLink key={section} to={`/${section}`}>
              {t(`${section}.title`)}
            </NavLink>
          ))}
        </nav>
        <div className="sidebar-footer">
          <div>
            <strong>{staffName}</strong>
            <p className="meta">{t('common.timeZone')}</p>
          </div>
          <LanguageSwitch />
          <Button onClick={() => void handleSignOut()}>{t('common.signOut')}</Button>
        </div>
      </aside>
      <main>
        <Outlet />
      </main>
      <ScrollRestoration />
    </div>
  );
}
