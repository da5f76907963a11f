import {distancesOf, wonOnShare, type Tap} from '@steka/core';
import {Button} from 'components/Button';
import {Icon} from 'components/Icon';
import {Row} from 'components/Layout';
import {Hint, Text} from 'components/Text';
import {useVoiceOver} from 'components/Text/useVoiceOver';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {Key} from './Key';
import {useStyles} from './styles';
import {useDiscard, useEnding} from './useEnding';
import type {Table} from './useTable';

/** What the score leaves to the two players: a draw or a shoot-out, or the winner of a game with no distance. */
function Choices({table}: {table: Table}): ReactNode {
  const styles = useStyles();
  const t = useT();
  const choices: [string, Tap][] = [
    [table.names.host, {kind: 'decide', outcome: 'host'}],
    [table.names.opp, {kind: 'decide', outcome: 'opp'}],
    [t('results.editor.draw'), {kind: 'decide', outcome: 'draw'}],
    [t('scoreboard.phase.shootOut'), {kind: 'shootOut'}],
  ];
  return (
    <Row wrap>
      {choices
        .filter(([, tap]) => table.allows(tap))
        .map(([label, tap]) => (
          <Row key={JSON.stringify(tap)} style={styles.choice}>
            <Key size="small" label={label} onPress={() => table.tap(tap)} />
          </Row>
        ))}
    </Row>
  );
}

/** Why the winner won, where the two scores do not show it. */
function Reason({table: {rules, board}}: {table: Table}): ReactNode {
  const t = useT();
  const {outcome, score, shootOut} = board;
  const distances = distancesOf(rules);
  if (!distances || !outcome || outcome === 'draw') {
    return null;
  }
  const onShares = wonOnShare(distances, outcome, score[outcome]);
  return (
    (shootOut || onShares) && (
      <Hint center maxScale={1.15}>
        {t(shootOut ? 'results.editor.shootOut' : 'results.tile.largerShare')}
      </Hint>
    )
  );
}

/** Takes the keys' place after the last shot: how it ended, sending it, and the next game. */
export function Ending({table}: {table: Table}): ReactNode {
  const styles = useStyles();
  const t = useT();
  const {game, board, sideways, handedIn} = table;
  const ending = useEnding(game);
  const discard = useDiscard(game);
  const {news} = ending;
  const refused = game.delivery?.state === 'refused';
  const iconsOnly = refused && sideways;
  const sendLabel = ending.asAnother
    ? 'scoreboard.delivery.logInstead'
    : 'results.send';
  useVoiceOver(news?.text);
  return (
    <ScrollView
      tabIndex={0}
      style={sideways ? styles.endingBeside : styles.ending}
      contentContainerStyle={styles.endingContent}>
      {!news && !(sideways && table.small) && <Reason table={table} />}
      {news && (
        <Row role="status" aria-live="polite" style={styles.news}>
          <Icon name={news.icon} tone={news.tone} />
          <Text variant="small" weight="bold" tone={news.tone} maxScale={1.15}>
            {news.text}
          </Text>
        </Row>
      )}
      <Row style={styles.smallKeys}>
        {handedIn ? (
          <Key size="small" label={t('device.done')} onPress={ending.leave} />
        ) : (
          <Key
            size="small"
            icon="undo-2"
            face={iconsOnly ? '' : undefined}
            label={t('scoreboard.undo')}
            onPress={table.undo}
          />
        )}
        {refused && (
          <Key
            size="small"
            face={iconsOnly ? '' : t('scoreboard.discard')}
            icon="trash-2"
            label={t('scoreboard.options.discard')}
            onPress={discard}
          />
        )}
      </Row>
      {refused ? (
        <Row style={styles.smallKeys}>
          <Key red size="small" label={t(sendLabel)} onPress={ending.send} />
        </Row>
      ) : board.phase === 'over' ? (
        <Button
          variant="hero"
          online={false}
          label={t(handedIn ? 'scoreboard.another' : sendLabel)}
          onPress={handedIn ? ending.playAnother : ending.send}
        />
      ) : (
        <Choices table={table} />
      )}
    </ScrollView>
  );
}
