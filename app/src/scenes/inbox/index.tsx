import {useLinkTo} from '@react-navigation/native';
import {noticePath, noticeText, type Notice} from '@steka/core';
import {BallMark} from 'components/BallMark';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {Row} from 'components/Layout';
import {PagedList} from 'components/PagedList';
import {Screen} from 'components/Screen';
import {Hint, Text} from 'components/Text';
import {useLocale, useT} from 'i18n';
import {timeOf, useDates} from 'parts/Dates';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, useTightSpace} from 'theme';
import {useInbox} from './useInbox';

export function InboxScene(): ReactNode {
  const styles = useStyles();
  const tight = useTightSpace();
  const t = useT();
  const locale = useLocale();
  const linkTo = useLinkTo();
  const {now, dayOf} = useDates();
  const {notices, isNew} = useInbox();

  function renderNotice(notice: Notice): ReactNode {
    const {title, body} = noticeText(notice, now, locale);
    return (
      <Card accent={isNew(notice)} onPress={() => linkTo(noticePath(notice))}>
        <View style={[styles.notice, !tight && styles.row]}>
          {tight ? null : notice.match ? (
            <BallMark game={notice.match.game} size={32} />
          ) : (
            <Icon
              name={notice.kind.endsWith('Earned') ? 'award' : 'bell'}
              size={32}
              tone="gold"
            />
          )}
          <View style={!tight && styles.words}>
            <Text variant="small" weight="bold">
              {title}
            </Text>
            {!!body && <Hint>{body}</Hint>}
          </View>
          <Row gap="xs" style={styles.stamp}>
            <Text variant="caption" tone="muted" maxScale={1.3}>
              {timeOf(notice.createdAt)}
            </Text>
            {isNew(notice) && (
              <View
                role="img"
                aria-label={t('play.inbox.new')}
                style={styles.dot}
              />
            )}
          </Row>
        </View>
      </Card>
    );
  }

  return (
    <Screen fixed title={t('play.inbox.title')}>
      <PagedList
        {...notices}
        keyOf={({id}) => id}
        headingOf={({createdAt}) => dayOf(createdAt)}
        renderItem={renderNotice}
        empty={{
          icon: 'bell',
          title: t('play.inbox.none'),
          text: t('play.inbox.noneText'),
        }}
      />
    </Screen>
  );
}

const useStyles = makeStyles(({colors, space, radius}) => ({
  notice: {columnGap: space.md},
  row: {flexDirection: 'row', alignItems: 'center'},
  words: {flex: 1},
  stamp: {alignSelf: 'flex-start'},
  dot: {
    width: 10,
    height: 10,
    borderRadius: radius.round,
    backgroundColor: colors.rule,
  },
}));
