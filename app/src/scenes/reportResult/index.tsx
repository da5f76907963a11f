import {gameNames, hours, targetName, windows} from '@steka/core';
import {BallMark} from 'components/BallMark';
import {Card} from 'components/Card';
import {Row} from 'components/Layout';
import {ScoreTiles} from 'components/ScoreTiles';
import {Screen} from 'components/Screen';
import {SubmitBar} from 'components/SubmitBar';
import {Text} from 'components/Text';
import {useLocale, useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {matchFormScene, type FormProps} from 'parts/MatchForm';
import {NotPlayed} from 'parts/ResultPanel/NotPlayed';
import {useMySide} from 'parts/ResultPanel/useMySide';
import {ScoreEditor} from 'parts/ScoreEditor';
import type {ReactNode} from 'react';
import {makeStyles, useTightSpace} from 'theme';
import {useReportResult} from './useReportResult';

function Report({match, closed}: FormProps): ReactNode {
  const styles = useStyles();
  const t = useT();
  const locale = useLocale();
  const tight = useTightSpace();
  const {goBack} = useAppNavigation();
  const {myId, name, terms} = useMySide(match);
  const {result} = match;
  const theirs =
    result?.reporterId !== myId && result?.state === 'pending' && result;
  const report = useReportResult(match);
  const hint =
    match.source === 'logged'
      ? 'results.log.hint'
      : theirs
        ? 'results.bothReport'
        : 'results.answerTime';
  const notPlayed = <NotPlayed variant="text" match={match} onSent={goBack} />;
  return (
    <Screen
      title={t(report.correcting ? 'results.correct' : 'results.report')}
      footer={
        <>
          <SubmitBar
            {...report}
            blocked={closed ?? report.blocked}
            label={t('results.send')}
            hint={t(hint, {name, hours: windows.answer / hours(1)})}
          />
          {!tight && notPlayed}
        </>
      }>
      <Row style={styles.game}>
        <BallMark game={match.game} size={30} />
        <Text variant="heading">
          {gameNames[locale][match.game]}
          {' · '}
          <Text variant="heading" tone="accentText">
            {targetName(match, locale)}
          </Text>
        </Text>
      </Row>
      {theirs && (
        <Card accent>
          <Text variant="label">{t('results.dispute.reported', {name})}</Text>
          <ScoreTiles match={match} score={theirs} viewerId={myId} />
        </Card>
      )}
      <ScoreEditor
        scoring={terms}
        opponentName={name}
        {...report.choice('score')}
      />
      {tight && notPlayed}
    </Screen>
  );
}

export const ReportResultScene = matchFormScene(
  ['report'],
  'results.report',
  Report,
);

const useStyles = makeStyles(() => ({
  game: {justifyContent: 'center'},
}));
