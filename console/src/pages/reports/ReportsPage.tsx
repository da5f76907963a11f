import {usePages} from '@steka/client';
import type {ReactElement} from 'react';
import {Link} from 'react-router';
import {Paged} from '../../components/Loaded.tsx';
import {Page} from '../../components/Page.tsx';
import {useWords} from '../../i18n/index.ts';
import {ReportCard} from './ReportCard.tsx';

export function ReportsPage(): ReactElement {
  const {t} = useWords();
  return (
    <Page title={t('nav.reports.label')} intro={t('reports.intro')}>
      <Paged pages={usePages('staffReports', {})} empty={t('reports.empty')}>
        {reports => (
          <div className="stack">
            {reports.map(report => (
              <ReportCard key={report.id} report={report}>
                {!report.target.former && (
                  <Link
                    className="button primary"
                    to={`/players/${report.target.id}`}>
                    {t('reports.review')}
                  </Link>
                )}
              </ReportCard>
            ))}
          </div>
        )}
      </Paged>
    </Page>
  );
}
