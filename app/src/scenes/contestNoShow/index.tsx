import {useApiForm} from 'forms/useApiForm';
import {useT} from 'i18n';
import {matchFormScene, type FormProps} from 'parts/MatchForm';
import {StatementScreen} from 'parts/MatchForm/StatementScreen';
import {useSent} from 'parts/MatchForm/useSent';
import {NoShowNote} from 'parts/ResultPanel/NoShowNote';
import {useMySide} from 'parts/ResultPanel/useMySide';
import type {ReactNode} from 'react';

function Contest({match, closed}: FormProps): ReactNode {
  const t = useT();
  const {accusation} = useMySide(match);
  const form = useApiForm('contestNoShow', {
    defaultValues: {contestText: ''},
    toInput: values => ({id: match.id, ...values}),
    guard: true,
    onDone: useSent(t('results.noShow.sent')),
  });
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

export const ContestNoShowScene = matchFormScene(
  ['contestNoShow'],
  'results.noShow.contestTitle',
  Contest,
);
