import {longestRun} from '@steka/core';
import {Button} from 'components/Button';
import {Row, Stack} from 'components/Layout';
import {Sheet} from 'components/Sheet';
import {Hint, Text} from 'components/Text';
import {useT} from 'i18n';
import {useState, type ReactNode} from 'react';
import {Key} from './Key';
import {useStyles} from './styles';
import type {Table} from './useTable';

interface Props {
  table: Table;
  onClose: () => void;
}

const rows = {
  upright: ['123', '456', '789', '0'],
  sideways: ['12345', '67890'],
};

/** Keys of its own: the phone's keyboard is small, and sideways it covers the whole board. */
export function RunPad({table, onClose}: Props): ReactNode {
  const styles = useStyles();
  const t = useT();
  const [typed, setTyped] = useState<number>();
  const {rules, board, names, sideways} = table;
  // The whole run is typed, so until a key is pressed it is what has been tapped.
  const points = typed ?? board.run;
  const longest = longestRun(rules, board);
  const tooLong = points > longest;
  const enter = {
    label: t('scoreboard.run.enter'),
    disabled: tooLong,
    onPress(): void {
      onClose();
      table.tap({kind: 'run', points});
    },
  };
  return (
    <Sheet
      title={t('scoreboard.run.title', {name: names[board.turn]})}
      onClose={onClose}
      footer={!sideways && <Button variant="hero" online={false} {...enter} />}>
      <Row role="status" aria-live="polite" gap="md">
        <Text
          variant="score"
          tone={tooLong ? 'accentText' : 'text'}
          style={styles.typed}>
          {points}
        </Text>
        <Stack grow>
          {tooLong ? (
            <Text variant="small" tone="accentText" maxScale={1.3}>
              {t('scoreboard.run.tooLong', {longest})}
            </Text>
          ) : (
            board.run > 0 && (
              <Hint maxScale={1.3}>
                {t('scoreboard.run.whole', {run: board.run})}
              </Hint>
            )
          )}
        </Stack>
        <Row style={styles.padKey}>
          <Key
            label={t('scoreboard.run.erase')}
            face=""
            icon="delete"
            onPress={() => setTyped(Math.floor(points / 10))}
          />
        </Row>
      </Row>
      <Row>
        <Stack grow gap="sm">
          {rows[sideways ? 'sideways' : 'upright'].map(row => (
            <Row key={row} style={!sideways && styles.digits}>
              {[...row].map(digit => (
                <Key
                  key={digit}
                  label={digit}
                  disabled={tooLong}
                  onPress={() => setTyped((typed ?? 0) * 10 + Number(digit))}
                />
              ))}
            </Row>
          ))}
        </Stack>
        {sideways && (
          <Row style={[styles.padKey, styles.tall]}>
            <Key red face="" icon="check" {...enter} />
          </Row>
        )}
      </Row>
    </Sheet>
  );
}
