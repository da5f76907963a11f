import {usePages} from '@steka/client';
import {correctionFieldNames, hallName, type HallCorrection} from '@steka/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import {Button} from '../../components/Button.tsx';
import {Paged} from '../../components/Loaded.tsx';
import {Page} from '../../components/Page.tsx';
import {ReasonButton} from '../../components/ReasonButton.tsx';
import {StateBadge} from '../../components/StateBadge.tsx';
import {When} from '../../components/When.tsx';
import {useCityName} from '../../data/cities.ts';
import {usePreferences} from '../../data/store.ts';
import {HallForm} from './HallForm.tsx';
import {OsmCredit} from './OsmCredit.tsx';

interface CardProps {
  correction: HallCorrection;
  editing: boolean;
  /** Another card's form is open. Opening this one would lose what was typed there. */
  waiting: boolean;
  onEdit: (editing: boolean) => void;
}

function CorrectionCard({
  correction: {id, hall, field, proposed, playerName, createdAt},
  editing,
  waiting,
  onEdit,
}: CardProps): ReactElement {
  const {t} = useTranslation();
  const {locale} = usePreferences();
  const cityName = useCityName();
  return (
    <article className="card stack">
      <div className="row spread">
        <div className="row typed">
          <Link to={`/halls/${hall.id}`}>{hallName(hall, locale)}</Link>
          <span className="muted">{cityName(hall.cityId)}</span>
          <StateBadge tone="gold">
            {correctionFieldNames[locale][field]}
          </StateBadge>
        </div>
        <span className="muted small">
          {t('halls.corrections.from', {name: playerName})} ·{' '}
          <When at={createdAt} />
        </span>
      </div>
      <blockquote>{proposed}</blockquote>
      {editing ? (
        <HallForm
          write="applyCorrection"
          id={id}
          hall={hall}
          retire={field === 'closed'}
          submitLabel={t('halls.corrections.apply')}
          onDone={() => onEdit(false)}>
          <Button onClick={() => onEdit(false)}>{t('common.cancel')}</Button>
        </HallForm>
      ) : (
        <div className="row end">
          <ReasonButton
            write="rejectCorrection"
            input={{id}}
            label={t('halls.corrections.reject')}
            hint={t('halls.corrections.rejectHint')}
          />
          <Button tone="primary" busy={waiting} onClick={() => onEdit(true)}>
            {t('halls.corrections.correct')}
          </Button>
        </div>
      )}
    </article>
  );
}

/** The correction being edited keeps its place, and its form, after a colleague has closed it. */
function including(
  open: HallCorrection[],
  edited?: HallCorrection,
): HallCorrection[] {
  return !edited || open.some(({id}) => id === edited.id)
    ? open
    : [...open, edited].sort((a, b) => a.createdAt.localeCompare(b.createdAt));
}

export function CorrectionsPage(): ReactElement {
  const {t} = useTranslation();
  const pages = usePages('hallCorrections', {});
  const [edited, setEdited] = useState<HallCorrection>();
  return (
    <Page title={t('nav.corrections.label')} intro={t('nav.corrections.hint')}>
      <Paged
        pages={{...pages, items: including(pages.items, edited)}}
        empty={t('halls.corrections.empty')}>
        {corrections => (
          <div className="stack">
            {corrections.map(correction => (
              <CorrectionCard
                key={correction.id}
                correction={correction}
                editing={correction.id === edited?.id}
                waiting={Boolean(edited ?? pages.fetching)}
                onEdit={editing => setEdited(editing ? correction : undefined)}
              />
            ))}
            <OsmCredit
              shown={corrections.some(({hall}) => hall.source === 'osm')}
            />
          </div>
        )}
      </Paged>
    </Page>
  );
}
