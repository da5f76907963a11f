import {liesAhead, rangeName} from '@steka/core';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Chip, ChipRow} from 'components/Chip';
import {Row} from 'components/Layout';
import {MatchHeading} from 'components/MatchHeading';
import {Pill} from 'components/Pill';
import {Hint, Text} from 'components/Text';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {useDates} from 'parts/Dates';
import {OtherTimeButton} from 'parts/OtherTime';
import {PhoneSettingsButton} from 'parts/PhoneSettingsButton';
import {waitsAtTable} from 'parts/SeatActions/standing';
import {TableLine} from 'parts/TableTerms/TableLine';
import type {ReactNode} from 'react';
import type {MatchView} from './useMatch';
import type {NextStep} from './useNextStep';

/** What is played, when and where. */
export function MatchSummary({
  view,
  step,
}: {
  view: MatchView;
  step: NextStep;
}): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const {when} = useDates();
  const {match, place, playing} = view;
  const open = match.state === 'open';
  const range = match.mode === 'open' ? ` · ${rangeName(match)}` : '';
  return (
    <>
      <Card accent>
        <MatchHeading large match={match} lines={[view.when, place]} />
        {open && (match.live || match.mode !== 'pick') && (
          <Row wrap>
            {match.live && (
              <Row>
                <Pill tone="live" label={t('play.live')} />
                {waitsAtTable(match, Date.now()) && (
                  <Hint>{t('play.match.waitsAtTable')}</Hint>
                )}
              </Row>
            )}
            {match.mode !== 'pick' && (
              <Pill label={t(`play.mode.${match.mode}`) + range} />
            )}
          </Row>
        )}
        {liesAhead(match) && <TableLine post={match} />}
        {!!match.note && <Text>{match.note}</Text>}
        <ChipRow>
          {!match.hostBooked && <OtherTimeButton match={match} />}
          <Chip
            icon="map-pin"
            label={t('play.match.hall')}
            onPress={() => navigation.navigate('Hall', {id: match.hallId})}
          />
          {playing &&
            match.state === 'confirmed' &&
            step.kind !== 'calendar' && (
              <Chip
                icon="calendar-plus"
                label={t('play.match.calendar')}
                onPress={view.addToCalendar}
              />
            )}
          {step.keepScore &&
            step.kind !== 'keepScore' &&
            step.kind !== 'underWay' && <Chip {...step.keepScore.button} />}
        </ChipRow>
      </Card>
      {view.staleInCalendar && (
        <Banner
          tone="warning"
          icon="calendar"
          text={t('times.calendarOld', {when: when(view.staleInCalendar)})}>
          <Button
            online={false}
            label={t('times.calendarUpdate')}
            onPress={view.addToCalendar}
          />
        </Banner>
      )}
      {view.calendarDenied && (
        <Banner
          tone="warning"
          icon="calendar"
          text={t('play.match.calendarDenied')}>
          <PhoneSettingsButton />
        </Banner>
      )}
    </>
  );
}
