import type {Tap} from '@steka/core';
import {Banner} from 'components/Banner';
import {Button, ButtonRow} from 'components/Button';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {useStyles} from './styles';
import {useEnding} from './useEnding';
import type {Table} from './useTable';

/** Takes the keys' place after the last shot: how it ended, sending it, and the next game. */
export function Ending({table}: {table: Table}): ReactNode {
  const styles = useStyles();
  const t = useT();
  const {board, names, sideways} = table;
  const ending = useEnding(table.game, board.phase);
  const shared = {online: false, disabled: ending.settling};
  const choices: [string, Tap][] = [
    [names.host, {kind: 'decide', outcome: 'host'}],
    [names.opp, {kind: 'decide', outcome: 'opp'}],
    [t('scoreboard.phase.draw'), {kind: 'decide', outcome: 'draw'}],
    [t('scoreboard.phase.shootOut'), {kind: 'shootOut'}],
  ];
  return (
    <ScrollView
      tabIndex={0}
      style={sideways ? styles.endingBeside : styles.ending}
      contentContainerStyle={styles.endingContent}>
      {ending.news && <Banner {...ending.news} />}
      {ending.handedIn ? (
        <>
          <Button
            {...shared}
            variant="outline"
            label={t('scoreboard.done')}
            onPress={ending.leave}
          />
          <Button
            {...shared}
            variant="hero"
            icon="repeat"
            label={t('scoreboard.another')}
            onPress={ending.playAnother}
          />
        </>
      ) : (
        <>
          <Button
            online={false}
            variant="outline"
            icon="undo-2"
            label={t('scoreboard.undo')}
            onPress={table.undo}
          />
          {board.phase === 'over' ? (
            <Button
              {...shared}
              variant="hero"
              label={t(
                ending.asAnother
                  ? 'scoreboard.delivery.logInstead'
                  : 'results.send',
              )}
              onPress={ending.send}
            />
          ) : (
            <ButtonRow>
              {choices
                .filter(([, tap]) => table.allows(tap))
                .map(([label, tap]) => (
                  <Button
                    {...shared}
                    key={JSON.stringify(tap)}
                    label={label}
                    onPress={() => table.tap(tap)}
                  />
                ))}
            </ButtonRow>
          )}
        </>
      )}
    </ScrollView>
  );
}
