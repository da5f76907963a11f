import {ChipChoice} from 'components/Chip';
import {FieldError} from 'components/Field';
import {Section} from 'components/Section';
import {SwitchRow} from 'components/SwitchRow';
import {useT} from 'i18n';
import {WhenPicker} from 'parts/WhenPicker';
import type {ReactNode} from 'react';
import {useTightSpace} from 'theme';
import {liveStartIn} from './draft';
import {PostWarnings} from './PostWarnings';
import type {PostGame} from './usePostGame';

const liveLeads = [0, 15, 30, 45];

export function WhenSection({post}: {post: PostGame}): ReactNode {
  const t = useT();
  const tight = useTightSpace();
  const {values, change, errorAt, edited} = post;
  return (
    <Section title={t('play.post.when')}>
      <SwitchRow
        label={t('play.post.playNow')}
        detail={t(
          values.mode === 'direct'
            ? 'play.post.playNowDirectHint'
            : 'play.post.playNowHint',
        )}
        {...post.choice('live')}
      />
      {!values.live && (
        <WhenPicker
          hallId={values.hallId}
          value={values.startAt}
          onChange={startAt => change('startAt', startAt)}
        />
      )}
      {values.live && !edited?.live && (
        <ChipChoice
          label={t('play.post.liveStart')}
          options={liveLeads}
          labelOf={lead =>
            lead ? t('play.post.inMinutes', {lead}) : t('play.now')
          }
          value={values.liveStart?.lead ?? 0}
          onChange={lead => change('liveStart', liveStartIn(lead, Date.now()))}
        />
      )}
      <FieldError text={errorAt('startAt')} />
      {tight && <PostWarnings post={post} />}
    </Section>
  );
}
