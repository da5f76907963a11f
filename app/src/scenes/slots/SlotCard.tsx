import {
  hallName,
  liesAhead,
  orderedRange,
  rangeName,
  targetOf,
  weekdayNames,
  type MatchDetail,
  type RecurringSlot,
} from '@steka/core';
import {Button, ButtonRow} from 'components/Button';
import {Card} from 'components/Card';
import {IconButton} from 'components/IconButton';
import {Divider, Row} from 'components/Layout';
import {ListRow} from 'components/ListRow';
import {MatchHeading} from 'components/MatchHeading';
import {Pill} from 'components/Pill';
import {Text} from 'components/Text';
import {useLocale, useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {useDates} from 'parts/Dates';
import {useCancel} from 'parts/SeatActions';
import {TablePills} from 'parts/TableTerms/TableLine';
import type {ReactNode} from 'react';
import type {Slots} from './useSlots';

function PostedGame({
  match,
  paused,
}: {
  match: MatchDetail;
  paused: boolean;
}): ReactNode {
  const t = useT();
  const {navigate} = useAppNavigation();
  const {when} = useDates();
  const cancel = useCancel(match);
  const standing = match.hostBooked
    ? 'onHold'
    : match.opponent
      ? 'taken'
      : 'open';
  return (
    <>
      <ListRow
        icon="calendar"
        title={when(match.startAt)}
        detail={t(`finding.slots.posted.${standing}`)}
        onPress={() => navigate('Match', {id: match.id})}
      />
      {paused && match.actions.includes('cancel') && (
        <>
          <Text variant="small" tone="gold">
            {t('finding.slots.stillPosted')}
          </Text>
          <Button {...cancel} label={t('finding.slots.cancelGame')} />
        </>
      )}
      <Divider />
    </>
  );
}

export function SlotCard({
  slot,
  slots,
}: {
  slot: RecurringSlot;
  slots: Slots;
}): ReactNode {
  const t = useT();
  const locale = useLocale();
  const {when} = useDates();
  const {navigate} = useAppNavigation();
  const {id, template, paused, nextStartAt} = slot;
  const posted = slot.posted && liesAhead(slot.posted) ? slot.posted : null;
  const range = orderedRange(template.catMin, template.catMax);
  const mode = t(`play.mode.${template.mode}`);
  return (
    <Card>
      <MatchHeading
        match={{game: template.game, ...targetOf(template)}}
        lines={[
          `${weekdayNames[locale][slot.weekday]} ${slot.time}`,
          hallName(slot.hall, locale),
        ]}
        aside={
          <IconButton
            icon="trash-2"
            label={t('community.delete')}
            disabled={slots.disabled}
            onPress={() => slots.remove(slot)}
          />
        }
      />
      <Row wrap>
        <Pill
          label={
            template.mode === 'open' ? `${mode} · ${rangeName(range)}` : mode
          }
        />
        <TablePills {...template} />
      </Row>
      {!!template.note && <Text variant="small">{template.note}</Text>}
      <Divider />
      {posted && <PostedGame match={posted} paused={paused} />}
      <Text variant="small" tone={nextStartAt ? 'muted' : 'gold'}>
        {nextStartAt
          ? t(posted ? 'finding.slots.after' : 'community.slots.next', {
              when: when(nextStartAt),
            })
          : t(paused ? 'community.slots.paused' : 'community.slots.hallGone')}
      </Text>
      <ButtonRow>
        <Button
          icon={paused ? 'play' : 'pause'}
          label={t(paused ? 'community.slots.resume' : 'community.slots.pause')}
          disabled={slots.disabled}
          onPress={() => slots.togglePause(slot)}
        />
        <Button
          label={t('finding.slots.edit')}
          onPress={() => navigate('NewSlot', {editId: id})}
        />
      </ButtonRow>
    </Card>
  );
}
