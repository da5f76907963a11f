import {useRead} from '@steka/client';
import type {Me} from '@steka/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Navigate, Route, Routes} from 'react-router';
import {ErrorText} from '../components/fields.tsx';
import {Loaded} from '../components/Loaded.tsx';
import {Page} from '../components/Page.tsx';
import {ReasonDialogs} from '../components/ReasonDialog.tsx';
import {useSignedIn} from '../data/store.ts';
import {CasePage} from '../pages/cases/CasePage.tsx';
import {CasesPage} from '../pages/cases/CasesPage.tsx';
import {hallRoutes} from '../pages/halls/index.tsx';
import {LogPage} from '../pages/log/LogPage.tsx';
import {PlayerPage} from '../pages/players/PlayerPage.tsx';
import {PlayersPage} from '../pages/players/PlayersPage.tsx';
import {ReportsPage} from '../pages/reports/ReportsPage.tsx';
import {MailWarning} from './MailWarning.tsx';
import {Entrance, SignIn} from './SignIn.tsx';
import {Sidebar, SignOutButton} from './Sidebar.tsx';

function Desk({me}: {me: Me}): ReactElement {
  const {t} = useTranslation();
  return (
    <div className="frame">
      <a className="skip button primary" href="#page">
        {t('frame.skip')}
      </a>
      <Sidebar me={me} />
      <main id="page" tabIndex={-1}>
        {!me.canMail && <MailWarning />}
        <Routes>
          <Route index element={<Navigate to="/cases" replace />} />
          <Route path="cases" element={<CasesPage />} />
          <Route path="cases/:id" element={<CasePage />} />
          <Route path="reports" element={<ReportsPage />} />
          <Route path="players" element={<PlayersPage />} />
          <Route path="players/:id" element={<PlayerPage />} />
          <Route path="log" element={<LogPage />} />
          {hallRoutes}
          <Route path="*" element={<Page title={t('common.notFound')} />} />
        </Routes>
      </main>
    </div>
  );
}

export function Console(): ReactElement {
  const {t} = useTranslation();
  const me = useRead('me', {});
  if (!useSignedIn()) {
    return <SignIn />;
  }
  if (me.data?.role === 'moderator') {
    return (
      <ReasonDialogs>
        <Desk me={me.data} />
      </ReasonDialogs>
    );
  }
  return (
    <Entrance>
      <Loaded read={me}>
        {() => (
          <>
            <ErrorText>{t('signIn.notStaff')}</ErrorText>
            <SignOutButton />
          </>
        )}
      </Loaded>
    </Entrance>
  );
}
