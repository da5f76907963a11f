import {useT} from 'i18n';
import {useParams} from 'navigation/hooks';
import {MatchForm, type FormProps} from 'parts/MatchForm';
import {StatementScreen} from 'parts/MatchForm/StatementScreen';
import {NoShowNote} from 'parts/ResultPanel/NoShowNote';
import {useMySide} from 'parts/ResultPanel/useMySide';
import type {ReactNode} from 'react';
import {useContestNoShow} from './useContestNoShow';

function Contest({match, closed}: FormProps): ReactNode {
  const t = useT();
  const {accusation} = useMySide(match);
  const form = useContestNoShow(match.id);
  const upheld = accusation?.state === 'upheld';
  return (
    <StatementScreen
      match={match}
      closed={closed}
      title={t(`results.noShow.${upheld ? 'appealTitle' : 'contestTitle'}`)}
      form={form}
      text={form.field('contestText')}>
      {accusation && <NoShowNote match={match} noShow={accusation} />}
    </StatementScreen>
  );
}

export function ContestNoShowScene(): ReactNode {
  const t = useT();
  const {id} = useParams('ContestNoShow');
  return (
    <MatchForm
      id={id}
      action="contestNoShow"
      title={t('results.noShow.contestTitle')}
      form={Contest}
    />
  );
}
