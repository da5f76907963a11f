import type {MatchDetail} from '@steka/core';
import {Button, type ButtonProps} from 'components/Button';
import {Chip} from 'components/Chip';
import {useT} from 'i18n';
import {useSignedIn} from 'navigation/hooks';
import {useState, type ReactNode} from 'react';
import {TimeSheet} from './TimeSheet';

interface OtherTime {
  /** Absent where the player can neither ask for another time nor propose one. */
  offer: {label: string; onPress: () => void} | undefined;
  sheet: ReactNode;
}

export function useOtherTime(match: MatchDetail): OtherTime {
  const t = useT();
  const signedIn = useSignedIn();
  const [openFor, setOpenFor] = useState<'ask' | 'move'>();
  const purpose = match.actions.includes('askForTime')
    ? 'ask'
    : match.actions.includes('proposeMove')
      ? 'move'
      : undefined;
  if (openFor && openFor !== purpose) {
    setOpenFor(undefined);
  }
  return {
    offer: purpose && {
      label: t(`times.${purpose}.open`),
      onPress: () => signedIn(() => setOpenFor(purpose)),
    },
    sheet: openFor && (
      <TimeSheet
        match={match}
        purpose={openFor}
        onClose={() => setOpenFor(undefined)}
      />
    ),
  };
}

/** Without a variant it is a chip. */
export function OtherTimeButton({
  match,
  variant,
}: {match: MatchDetail} & Pick<ButtonProps, 'variant'>): ReactNode {
  const {offer, sheet} = useOtherTime(match);
  return (
    <>
      {offer && variant && <Button variant={variant} {...offer} />}
      {offer && !variant && <Chip icon="clock" {...offer} />}
      {sheet}
    </>
  );
}
