import {ScoreTiles} from 'components/ScoreTiles';
import {Hint} from 'components/Text';
import {useT} from 'i18n';
import {useParams} from 'navigation/hooks';
import {MatchForm, type FormProps} from 'parts/MatchForm';
import {StatementScreen} from 'parts/MatchForm/StatementScreen';
import {useMySide} from 'parts/ResultPanel/useMySide';
import type {ReactNode} from 'react';
import {useAppealResult} from './useAppealResult';

function Appeal({match, closed}: FormProps): ReactNode {
  const t = useT();
  const {myId} = useMySide(match);
  const form = useAppealResult(match.id);
  return (
    <StatementScreen
      match={match}
      closed={closed}
      title={t('results.appeal.title')}
      form={form}
      text={form.field('reason')}>
      {match.result && (
        <ScoreTiles match={match} score={match.result} viewerId={myId} />
      )}
      <Hint>{t('results.appeal.hint')}</Hint>
    </StatementScreen>
  );
}

export function AppealResultScene(): ReactNode {
  const t = useT();
  const {id} = useParams('AppealResult');
  return (
    <MatchForm
      id={id}
      action="appealResult"
      title={t('results.appeal.title')}
      form={Appeal}
    />
  );
}
