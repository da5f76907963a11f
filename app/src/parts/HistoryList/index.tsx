import {usePages} from '@steka/client';
import {disciplineNames, disciplines, type Discipline} from '@steka/core';
import {ChipChoice} from 'components/Chip';
import {PagedList} from 'components/PagedList';
import {useLocale, useT} from 'i18n';
import {useUsualDiscipline} from 'parts/PlayerRecord/useUsualDiscipline';
import {useState, type ReactNode} from 'react';
import {HistoryCard} from './HistoryCard';

export function HistoryList(): ReactNode {
  const t = useT();
  const locale = useLocale();
  const usual = useUsualDiscipline();
  const [chosen, setDiscipline] = useState<Discipline>();
  const discipline = chosen ?? usual;
  const history = usePages('myMatches', {section: 'history', discipline});
  return (
    <PagedList
      {...history}
      keyOf={match => match.id}
      renderItem={match => <HistoryCard match={match} offerRating />}
      empty={{
        icon: 'history',
        title: t(`results.history.empty.${discipline}`),
        text: t('results.history.emptyHint'),
      }}
      header={
        <ChipChoice
          label={t('play.discover.discipline')}
          options={disciplines}
          labelOf={value => disciplineNames[locale][value]}
          value={discipline}
          onChange={setDiscipline}
        />
      }
    />
  );
}
