import {useT} from 'i18n';
import {matchFormScene, type FormProps} from 'parts/MatchForm';
import {StatementScreen} from 'parts/MatchForm/StatementScreen';
import {NoShowNote} from 'parts/ResultPanel/NoShowNote';
import {useMySide} from 'parts/ResultPanel/useMySide';
import type {ReactNode} from 'react';

function Contest({match, closed}: FormProps): ReactNode {
  const t = useT();
  const {accusation} = useMySide(match);
  const upheld = accusation?.state === 'upheld';
  return (
    <StatementScreen
      match={match}
      closed={closed}
      title={t(`results.noShow.${upheld ? 'appealTitle' : 'contestTitle'}`)}
      write="contestNoShow">
      {accusation && <NoShowNote match={match} noShow={accusation} />}
    </StatementScreen>
  );
}

export const ContestNoShowScene = matchFormScene(
  ['contestNoShow'],
  'results.noShow.contestTitle',
  Contest,
);
