import {Row, Stack} from 'components/Layout';
import {Text} from 'components/Text';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import {makeStyles, useTightSpace} from 'theme';

interface Props {
  place: number;
  matches: number;
  own?: boolean;
  children: ReactNode;
  menu?: ReactNode;
}

const podium = 3;

export function RankRow({
  place,
  matches,
  own,
  children,
  menu,
}: Props): ReactNode {
  const styles = useStyles();
  const t = useT();
  const tight = useTightSpace();
  const rank = (
    <Text
      variant="heading"
      tone={place <= podium ? 'gold' : 'muted'}
      center
      style={styles.place}>
      {place}
    </Text>
  );
  return tight ? (
    <Stack gap="none" style={[styles.row, own && styles.own]}>
      <Row>
        {rank}
        <Stack grow>
          <Text variant="small">{t('players.matches', {count: matches})}</Text>
        </Stack>
        {menu}
      </Row>
      {children}
    </Stack>
  ) : (
    <Row gap="xs" style={[styles.row, own && styles.own]}>
      {rank}
      <Stack grow>{children}</Stack>
      <Stack accessible gap="none">
        <Text variant="label" weight="black" center>
          {matches}
        </Text>
        <Text variant="caption" tone="muted" center>
          {t('finding.rankings.matches', {count: matches})}
        </Text>
      </Stack>
      {(menu || own) && <Stack style={styles.menu}>{menu}</Stack>}
    </Row>
  );
}

const useStyles = makeStyles(({colors, space, radius, touch}) => ({
  row: {padding: space.xs, borderRadius: radius.md},
  own: {backgroundColor: colors.goldSoft},
  place: {minWidth: 28},
  menu: {minWidth: touch},
}));
