import {useWrite} from '@steka/client';
import {hours, refusalMessage, windows, type MatchDetail} from '@steka/core';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Stack} from 'components/Layout';
import {Sheet} from 'components/Sheet';
import {Hint} from 'components/Text';
import {useToast} from 'components/Toast';
import {useNow} from 'data/clock';
import {useLocale, useT} from 'i18n';
import {useState, type ReactNode} from 'react';
import {useMySide} from './useMySide';

interface Props {
  match: MatchDetail;
  /** Leaves out "We called it off". */
  absenceOnly?: boolean;
  variant?: 'text';
  onSent?: () => void;
}

/** The two ways to say that no game took place, each with what it means for the players' records. */
export function NotPlayed({
  match,
  absenceOnly,
  variant,
  onSent,
}: Props): ReactNode {
  const t = useT();
  const locale = useLocale();
  const now = useNow();
  const toast = useToast();
  const {myId, name, when, accusing, accusation, rivalSilent} =
    useMySide(match);
  const calledOff = match.result?.reporterId === myId && !match.result.played;
  const [open, setOpen] = useState(false);
  const agreed = useWrite('reportNotPlayed');
  const absent = useWrite('reportNoShow');
  const absentUntil = Date.parse(match.startAt) + windows.noShowUntil;
  const tooLate = now > absentUntil;
  const whyNoAbsence = rivalSilent
    ? 'neverSaidYes'
    : tooLate && 'noShowTooLate';
  const ways = [
    {
      key: 'agreed',
      write: agreed,
      warning: accusing
        ? t('results.notPlayed.withdrawsReport', {name})
        : accusation?.state === 'open'
          ? t('results.notPlayed.reportStands', {name})
          : null,
      offered:
        !absenceOnly &&
        match.actions.includes('report') &&
        match.source !== 'logged',
    },
    {
      key: 'absent',
      write: absent,
      warning: calledOff ? t('results.notPlayed.callOffStands', {name}) : null,
      offered: match.actions.includes('reportNoShow') && !tooLate,
    },
  ] as const;
  const offered = ways.filter(way => way.offered);
  const title = t(
    absenceOnly ? 'results.notPlayed.absent' : 'results.notPlayed.title',
  );

  async function send({write}: (typeof ways)[number]): Promise<void> {
    if (await write.run({id: match.id})) {
      setOpen(false);
      toast(t('results.notPlayed.sent'));
      onSent?.();
    }
  }

  return (
    offered.length > 0 && (
      <>
        <Button variant={variant} label={title} onPress={() => setOpen(true)} />
        <Sheet visible={open} title={title} onClose={() => setOpen(false)}>
          <Stack gap="xl">
            {offered.map(way => (
              <Stack key={way.key} gap="sm">
                <Button
                  variant={way.key === 'absent' ? 'danger' : 'outline'}
                  label={t(`results.notPlayed.${way.key}`)}
                  busy={way.write.busy}
                  onPress={() => send(way)}
                />
                <Hint center>
                  {t(`results.notPlayed.${way.key}Hint`, {
                    name,
                    when: when(absentUntil),
                    hours: windows.answer / hours(1),
                  })}
                </Hint>
                <Banner tone="warning" text={way.warning} />
                <Banner tone="error" text={way.write.error} />
              </Stack>
            ))}
            {whyNoAbsence && (
              <Hint center>{refusalMessage({code: whyNoAbsence}, locale)}</Hint>
            )}
          </Stack>
        </Sheet>
      </>
    )
  );
}
