import {matchTitle, type MatchDetail} from '@steka/core';
import {Button} from 'components/Button';
import {Scoresheet} from 'components/Scoresheet';
import {Sheet} from 'components/Sheet';
import {useLocale, useT} from 'i18n';
import {useState, type ReactNode} from 'react';
import {useMySide} from './useMySide';

interface Props {
  match: MatchDetail;
  /** In place, and not behind a button as in a list. */
  inline?: boolean;
}

/** In a dispute each player may have kept a sheet, so each says whose it is. */
export function Scoresheets({match, inline}: Props): ReactNode {
  const t = useT();
  const locale = useLocale();
  const [open, setOpen] = useState(false);
  const {myId} = useMySide(match);
  const {result} = match;
  const counter = result?.dispute?.counter;
  if (!result || !(result.sheet || counter?.sheet)) {
    return null;
  }
  const reporter = result.reporterId === myId;
  const titleOf = (own: boolean): string | undefined =>
    result.dispute ? t(`results.sheet.${own ? 'mine' : 'theirs'}`) : undefined;
  const shown = {match, viewerId: myId};
  const sheets = (
    <>
      <Scoresheet {...shown} score={result} title={titleOf(reporter)} />
      {counter && (
        <Scoresheet {...shown} score={counter} title={titleOf(!reporter)} />
      )}
    </>
  );
  return inline ? (
    sheets
  ) : (
    <>
      <Button
        online={false}
        label={t('results.sheet.open')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={matchTitle(match, locale)}
        onClose={() => setOpen(false)}>
        {sheets}
      </Sheet>
    </>
  );
}
