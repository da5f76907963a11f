import {longestRun} from '@steka/core';
import {Button} from 'components/Button';
import {Row, Stack} from 'components/Layout';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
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
  const [points, setPoints] = useState(0);
  const {rules, board, names, sideways} = table;
  const longest = longestRun(rules, board);
  const tooLong = points > longest;
  return (
    <Sheet
      visible
      title={t('scoreboard.run.title', {name: names[board.turn]})}
      onClose={onClose}
      footer={
        <Button
          variant="hero"
          online={false}
          label={t('scoreboard.run.enter')}
          disabled={tooLong}
          onPress={() => {
            onClose();
            table.tap({kind: 'run', points});
          }}
        />
      }>
      <Row role="status" aria-live="polite" gap="md">
        <Text
          variant="score"
          tone={tooLong ? 'accentText' : 'text'}
          style={styles.typed}>
          {points}
        </Text>
        <Stack grow>
          {tooLong && (
            <Text variant="small" tone="accentText" maxScale={1.3}>
              {t('scoreboard.run.tooLong', {longest})}
            </Text>
          )}
        </Stack>
        <Row style={styles.erase}>
          <Key
            label={t('scoreboard.run.erase')}
            face=""
            icon="delete"
            onPress={() => setPoints(Math.floor(points / 10))}
          />
        </Row>
      </Row>
      {rows[sideways ? 'sideways' : 'upright'].map(row => (
        <Row key={row} style={!sideways && styles.digits}>
          {[...row].map(digit => (
            <Key
              key={digit}
              label={digit}
              disabled={tooLong}
              onPress={() => setPoints(points * 10 + Number(digit))}
            />
          ))}
        </Row>
      ))}
    </Sheet>
  );
}
