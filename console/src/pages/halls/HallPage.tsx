import {useRead} from '@steka/client';
import {hallName, type Hall} from '@steka/core';
import type {ReactElement} from 'react';
import {Link, useNavigate, useParams} from 'react-router';
import {Loaded} from '../../components/Loaded.tsx';
import {Page} from '../../components/Page.tsx';
import {useWords} from '../../i18n/index.ts';
import {HallForm} from './HallForm.tsx';
import {OsmCredit} from './OsmCredit.tsx';

function Editor({hall}: {hall?: Hall}): ReactElement {
  const {t, locale} = useWords();
  const navigate = useNavigate();
  return (
    <div className="card stack">
      <HallForm
        write={hall ? 'editHall' : 'createHall'}
        id={hall?.id}
        hall={hall}
        submitLabel={t('halls.save')}
        onDone={saved =>
          navigate('/halls', {state: {saved: hallName(saved, locale)}})
        }>
        <Link className="button plain" to="/halls">
          {t('common.cancel')}
        </Link>
      </HallForm>
      <OsmCredit shown={hall?.source === 'osm'} />
    </div>
  );
}

export function NewHallPage(): ReactElement {
  const {t} = useWords();
  return (
    <Page title={t('halls.add')}>
      <Editor />
    </Page>
  );
}

export function HallPage(): ReactElement {
  const {t, locale} = useWords();
  const {id = ''} = useParams();
  const read = useRead('hall', {id});
  return (
    <Page
      title={read.data ? hallName(read.data, locale) : t('nav.halls.label')}
      actions={
        read.data && (
          <Link className="button plain" to={`/halls/${id}/poster`}>
            {t('halls.poster.title')}
          </Link>
        )
      }>
      <Loaded read={read}>
        {hall => <Editor key={hall.id} hall={hall} />}
      </Loaded>
    </Page>
  );
}
