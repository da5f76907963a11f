import {useWrite} from '@steka/client';
import {
  joining,
  otherStartRefusal,
  refusalMessage,
  startIfSeated,
  toHallTime,
  toIso,
  type MatchDetail,
} from '@steka/core';
import {Sheet} from 'components/Sheet';
import {SubmitBar} from 'components/SubmitBar';
import {Hint} from 'components/Text';
import {useToast} from 'components/Toast';
import {useLocale, useT} from 'i18n';
import {useDates} from 'parts/Dates';
import {PlanWarnings} from 'parts/PlanWarnings';
import {WhenPicker, type When} from 'parts/WhenPicker';
import {instantOf} from 'parts/WhenPicker/choices';
import {useEffect, useState, type ReactNode} from 'react';
import {haptic} from 'services/haptics';

interface Props {
  match: MatchDetail;
  purpose: 'ask' | 'move';
  onClose: () => void;
}

export function TimeSheet({match, purpose, onClose}: Props): ReactNode {
  const t = useT();
  const locale = useLocale();
  const toast = useToast();
  const dates = useDates();
  const {now} = dates;
  const write = useWrite(purpose === 'ask' ? 'askToJoin' : 'proposeMove');
  const current = Date.parse(match.startAt);
  const around = startIfSeated(current, now);
  const [when, setWhen] = useState<When>({
    date: toHallTime(around).date,
    time: '',
  });
  const [sent, setSent] = useState<When>();

  const at = instantOf(when);
  const refusal = at === null ? null : otherStartRefusal(at, current, now);
  const startAt = at === null || refusal ? undefined : toIso(at);

  // The match shows the proposal, even if its answer was lost.
  const stands =
    sent === when && startAt && match.proposal?.startAt === startAt;
  useEffect(() => {
    if (stands) {
      onClose();
    }
  }, [stands, onClose]);

  async function send(): Promise<void> {
    setSent(when);
    const about = purpose === 'ask' ? joining(match) : {id: match.id};
    const answer = startAt && (await write.run({...about, startAt}));
    haptic(answer ? 'success' : 'error');
    if (answer) {
      toast(t(`times.${purpose}.done`));
      onClose();
    }
  }

  const missing = at === null ? t('times.choose') : undefined;
  return (
    <Sheet
      title={t(`times.${purpose}.title`)}
      onClose={onClose}
      footer={
        <SubmitBar
          label={
            startAt
              ? t(`times.${purpose}.send`, {
                  when: dates.when(startAt, match.startAt),
                })
              : t(`times.${purpose}.open`)
          }
          busy={write.busy}
          blocked={refusal ? refusalMessage(refusal, locale) : undefined}
          error={sent === when ? (missing ?? write.error) : undefined}
          submit={send}
        />
      }>
      <Hint>
        {t(`times.${purpose}.hint`, {when: dates.when(match.startAt)})}
      </Hint>
      <WhenPicker
        value={when}
        onChange={setWhen}
        hallId={match.hallId}
        around={around}
      />
      <PlanWarnings hallId={match.hallId} startAt={at} matchId={match.id} />
    </Sheet>
  );
}
