import {matchTitle, rangeName, refusalMessage, targetOf} from '@steka/core';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Text} from 'components/Text';
import {useLocale, useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {useDates} from 'parts/Dates';
import type {ReactNode} from 'react';
import {useTightSpace} from 'theme';
import {toPost} from './draft';
import {PostWarnings} from './PostWarnings';
import type {PostGame} from './usePostGame';

const fieldNames = {
  targetText: 'play.pick.target',
  distanceHost: 'play.pick.target',
  distanceOpp: 'play.pick.target',
  hallId: 'play.pick.hall',
  startAt: 'play.post.when',
  challengedId: 'play.pick.opponent',
  mode: 'play.pick.opponent',
  note: 'play.post.note',
} as const;

/** Says what is about to be posted, or which fields stand in the way: they may have scrolled out of sight. */
export function PostFooter({post}: {post: PostGame}): ReactNode {
  const t = useT();
  const locale = useLocale();
  const tight = useTightSpace();
  const navigation = useAppNavigation();

  const {when} = useDates();
  const {values, errorAt, edited} = post;
  if (edited && !edited.actions.includes('edit')) {
    const code = edited.ending ? 'noLongerOpen' : 'seatHeld';
    return (
      <>
        <Banner tone="warning" text={refusalMessage({code}, locale)} />
        <Button
          variant="hero"
          online={false}
          label={t('play.post.seeMatch')}
          onPress={() => navigation.popTo('Match', {id: edited.id})}
        />
      </>
    );
  }
  const wrong = (Object.keys(fieldNames) as (keyof typeof fieldNames)[])
    .filter(errorAt)
    .map(field => t(fieldNames[field]));
  const {startAt} = toPost(values);
  const lead = values.liveStart?.lead;
  const summary = [
    matchTitle({game: values.game, ...targetOf(values)}, locale),
    values.live
      ? lead
        ? t('play.post.inMinutes', {lead})
        : t('play.now')
      : startAt && when(startAt),
    // These are remembered from the last post, and their chips lie out of sight.
    values.mode === 'open' && `${t('play.mode.open')} ${rangeName(values)}`,
    values.tablePayer && t(`finding.table.pays.${values.tablePayer}`),
    values.beginnersWelcome &&
      values.mode !== 'direct' &&
      t('finding.table.beginners'),
  ];
  const send =
    values.mode === 'direct' ? 'play.post.sendChallenge' : 'play.post.send';
  return (
    <>
      <Banner tone="error" text={post.error} />
      {!tight && <PostWarnings post={post} />}
      {post.endsRequests && (
        <Banner tone="warning" text={t('play.post.endsRequests')} />
      )}
      <Text
        variant="small"
        tone={wrong.length ? 'accentText' : 'muted'}
        center
        maxScale={1.3}>
        {wrong.length
          ? t('play.post.check', {fields: [...new Set(wrong)].join(', ')})
          : summary.filter(Boolean).join(' · ')}
      </Text>
      <Button
        variant="hero"
        label={t(edited ? 'common.save' : send)}
        busy={post.busy}
        onPress={post.submit}
      />
    </>
  );
}
