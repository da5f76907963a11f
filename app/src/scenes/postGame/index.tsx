import {maxLength, modes, type MatchDetail} from '@steka/core';
import {Field} from 'components/Field';
import {Screen} from 'components/Screen';
import {StateScreen} from 'components/Screen/StateScreen';
import {Section} from 'components/Section';
import {useT} from 'i18n';
import {useParams} from 'navigation/hooks';
import {GamePicker, targetError} from 'parts/GamePicker';
import {HallPicker} from 'parts/HallPicker';
import {ModePicker} from 'parts/ModePicker';
import {OpponentPicker} from 'parts/OpponentPicker';
import {TableTermsPicker} from 'parts/TableTerms';
import type {ReactNode} from 'react';
import {PostFooter} from './PostFooter';
import {usePostGame, usePostSource, type PostGame} from './usePostGame';
import {WhenSection} from './WhenSection';

function OpponentSection({post}: {post: PostGame}): ReactNode {
  const t = useT();
  const {values, choice, changeAll, errorAt, edited, challenge} = post;
  const picker = (
    <OpponentPicker
      {...choice('challengedId')}
      error={errorAt('challengedId') ?? errorAt('mode')}
    />
  );
  if (challenge) {
    // A challenge that has been sent keeps its opponent.
    return (
      !edited && <Section title={t('play.pick.opponent')}>{picker}</Section>
    );
  }
  return (
    <ModePicker
      value={values}
      onChange={changeAll}
      modes={edited ? undefined : modes}>
      {picker}
    </ModePicker>
  );
}

interface Props {
  title: string;
  source: MatchDetail | undefined;
}

function PostForm({title, source}: Props): ReactNode {
  const t = useT();
  const post = usePostGame(source);
  const {values, choice, changeAll, errorAt, field, challenge} = post;
  return (
    <Screen title={title} footer={<PostFooter post={post} />}>
      {challenge && <OpponentSection post={post} />}
      <GamePicker
        value={values}
        onChange={changeAll}
        error={targetError(errorAt)}
        opponentId={values.mode === 'direct' ? values.challengedId : null}
      />
      <Section title={t('play.pick.hall')}>
        <HallPicker
          {...choice('hallId')}
          error={
            values.hallId
              ? errorAt('hallId')
              : errorAt('hallId') && t('play.post.hallNeeded')
          }
        />
      </Section>
      <WhenSection post={post} />
      {!challenge && <OpponentSection post={post} />}
      <Section title={t('play.post.more')} aside={t('common.optional')}>
        <TableTermsPicker value={values} onChange={changeAll} />
        <Field
          multiline
          label={t('play.post.note')}
          placeholder={t('play.post.noteExample')}
          max={maxLength.note}
          {...field('note')}
        />
      </Section>
    </Screen>
  );
}

export function PostGameScene(): ReactNode {
  const t = useT();
  const {editId, challengedId} = useParams('PostGame');
  const source = usePostSource();
  const newTitle = challengedId
    ? 'play.post.challengeTitle'
    : 'play.post.title';
  const title = t(editId ? 'play.post.editTitle' : newTitle);
  return source && !source.data ? (
    <StateScreen title={title} {...source} />
  ) : (
    <PostForm title={title} source={source?.data} />
  );
}
