import {usePages} from '@steka/client';
import {disciplineNames, disciplines, type Discipline} from '@steka/core';
import {Button} from 'components/Button';
import {ChipChoice} from 'components/Chip';
import {Row} from 'components/Layout';
import {PagedList} from 'components/PagedList';
import {useLocale, useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {useUsualDiscipline} from 'parts/PlayerRecord/useUsualDiscipline';
import {useState, type ReactNode} from 'react';
import {HistoryCard} from './HistoryCard';

/** `header` scrolls with the list, above it. */
export function HistoryList({header}: {header?: ReactNode}): ReactNode {
  const t = useT();
  const locale = useLocale();
  const navigation = useAppNavigation();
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
        <>
          {header}
          <Row spread wrap>
            <ChipChoice
              label={t('results.history.discipline')}
              options={disciplines.map(value => ({
                value,
                label: disciplineNames[locale][value],
              }))}
              value={discipline}
              onChange={setDiscipline}
            />
            <Button
              variant="outline"
              icon="plus"
              label={t('results.log.title')}
              onPress={() => navigation.navigate('LogGame')}
            />
          </Row>
        </>
      }
    />
  );
}
