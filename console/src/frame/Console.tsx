import {useRead} from '@steka/client';
import type {Me} from '@steka/core';
import type {ReactElement} from 'react';
import {Navigate, Route, Routes} from 'react-router';
import {ErrorText} from '../components/fields.tsx';
import {Loaded} from '../components/Loaded.tsx';
import {Page} from '../components/Page.tsx';
import {ReasonDialogs} from '../components/ReasonDialog.tsx';
import {useSignedIn} from '../data/store.ts';
import {useWords} from '../i18n/index.ts';
import {CasePage} from '../pages/cases/CasePage.tsx';
import {CasesPage} from '../pages/cases/CasesPage.tsx';
import {CorrectionsPage} from '../pages/halls/CorrectionsPage.tsx';
import {HallPage, NewHallPage} from '../pages/halls/HallPage.tsx';
import {HallsPage} from '../pages/halls/HallsPage.tsx';
import {ImportPage} from '../pages/halls/ImportPage.tsx';
import {PosterPage} from '../pages/halls/PosterPage.tsx';
import {LogPage} from '../pages/log/LogPage.tsx';
import {PlayerPage} from '../pages/players/PlayerPage.tsx';
import {PlayersPage} from '../pages/players/PlayersPage.tsx';
import {ReportsPage} from '../pages/reports/ReportsPage.tsx';
import '../pages/halls/halls.css';
import {MailWarning} from './MailWarning.tsx';
import {Sidebar, SignOutButton} from './Sidebar.tsx';
import {Entrance, SignIn} from './SignIn.tsx';

function Desk({me}: {me: Me}): ReactElement {
  const {t} = useWords();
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
          <Route path="halls" element={<HallsPage />} />
          <Route path="halls/new" element={<NewHallPage />} />
          <Route path="halls/import" element={<ImportPage />} />
          <Route path="halls/:id" element={<HallPage />} />
          <Route path="halls/:id/poster" element={<PosterPage />} />
          <Route path="corrections" element={<CorrectionsPage />} />
          <Route path="*" element={<Page title={t('common.notFound')} />} />
        </Routes>
      </main>
    </div>
  );
}

export function Console(): ReactElement {
  const {t} = useWords();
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
