import {
  correctionFieldNames,
  hallName,
  type HallCorrection,
  type HallSuggestion,
} from '@steka/core';
import type {ComponentProps, ReactElement, ReactNode} from 'react';
import {Link} from 'react-router';
import {Button} from '../../components/Button.tsx';
import {ReasonButton} from '../../components/ReasonDialog.tsx';
import {StateBadge} from '../../components/StateBadge.tsx';
import {When} from '../../components/When.tsx';
import {useCityName} from '../../data/cities.ts';
import {useWords} from '../../i18n/index.ts';
import {HallForm} from './HallForm.tsx';

interface EditControls {
  editing: boolean;
  /** Another card's form is open. Opening this one would lose what was typed there. */
  waiting: boolean;
  onEdit: (editing: boolean) => void;
}

interface Props extends EditControls {
  kind: 'corrections' | 'suggestions';
  item: {id: string; playerName: string; createdAt: string};
  name: ReactNode;
  cityId: string;
  badge: string;
  words: string;
  task: Pick<ComponentProps<typeof HallForm>, 'write' | 'hall' | 'told'>;
}

function QueueCard({
  kind,
  item,
  name,
  cityId,
  badge,
  words,
  task,
  editing,
  waiting,
  onEdit,
}: Props): ReactElement {
  const {t} = useWords();
  const cityName = useCityName();
  return (
    <article className="card stack">
      <div className="row spread">
        <div className="row typed">
          {name}
          <span className="muted">{cityName(cityId)}</span>
          <StateBadge tone="gold">{badge}</StateBadge>
        </div>
        <span className="muted small">
          {t('halls.corrections.from', {name: item.playerName})} ·{' '}
          <When at={item.createdAt} />
        </span>
      </div>
      <blockquote>{words}</blockquote>
      {editing ? (
        <HallForm
          {...task}
          id={item.id}
          submitLabel={t(`halls.${kind}.apply`)}
          onDone={() => onEdit(false)}>
          <Button onClick={() => onEdit(false)}>{t('common.cancel')}</Button>
        </HallForm>
      ) : (
        <div className="row end">
          <ReasonButton
            write={
              kind === 'corrections'
                ? 'rejectCorrection'
                : 'rejectHallSuggestion'
            }
            input={{id: item.id}}
            label={t('halls.corrections.reject')}
            hint={t(`halls.${kind}.rejectHint`)}
          />
          <Button tone="primary" busy={waiting} onClick={() => onEdit(true)}>
            {t(`halls.${kind}.correct`)}
          </Button>
        </div>
      )}
    </article>
  );
}

export function CorrectionCard({
  correction,
  ...controls
}: EditControls & {correction: HallCorrection}): ReactElement {
  const {locale} = useWords();
  const {hall, field, proposed} = correction;
  return (
    <QueueCard
      {...controls}
      kind="corrections"
      item={correction}
      name={<Link to={`/halls/${hall.id}`}>{hallName(hall, locale)}</Link>}
      cityId={hall.cityId}
      badge={correctionFieldNames[locale][field]}
      words={proposed}
      task={{
        write: 'applyCorrection',
        hall,
        told: field === 'closed' ? {retired: true} : {},
      }}
    />
  );
}

export function SuggestionCard({
  suggestion,
  ...controls
}: EditControls & {suggestion: HallSuggestion}): ReactElement {
  const {t} = useWords();
  const {name, cityId, address, position} = suggestion;
  const [lat = '', lng = ''] = position
    ? [position.lat, position.lng].map(degrees => degrees.toFixed(5))
    : [];
  const place = position
    ? t('halls.suggestions.stoodAt', {place: `${lat}, ${lng}`})
    : t('halls.suggestions.noPosition');
  return (
    <QueueCard
      {...controls}
      kind="suggestions"
      item={suggestion}
      name={<strong>{name}</strong>}
      cityId={cityId}
      badge={t('halls.suggestions.badge')}
      words={[address, place].filter(Boolean).join(' · ')}
      task={{
        write: 'acceptHallSuggestion',
        told: {
          name,
          city: cityId,
          address: address ?? '',
          lat,
          lng,
          reason: t('halls.suggestions.reason'),
        },
      }}
    />
  );
}
