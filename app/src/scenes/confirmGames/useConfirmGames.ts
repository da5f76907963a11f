import {useRead, useWrite, type Loading} from '@steka/client';
import {useToast} from 'components/Toast';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {
  scoresToConfirm,
  type ScoredMatch,
} from 'parts/AwaitingCard/scoresToConfirm';
import {useState} from 'react';
import {haptic} from 'services/haptics';

export interface GameToConfirm {
  match: ScoredMatch;
  ticked: boolean;
  toggle: () => void;
}

interface ConfirmGames {
  read: Loading;
  games: GameToConfirm[];
  count: number;
  confirm: () => void;
  busy: boolean;
  error: string | undefined;
}

const versionOf = ({id, result}: ScoredMatch): string =>
  `${id} ${result.version}`;

export function useConfirmGames(): ConfirmGames {
  const t = useT();
  const toast = useToast();
  const navigation = useAppNavigation();
  const {data, ...read} = useRead('mySummary', {});
  const write = useWrite('confirmResult');
  const [busy, setBusy] = useState(false);
  const matches = scoresToConfirm(data?.awaiting ?? []);
  // Only the scores that the screen opened with start ticked: one that arrives or changes later has not been seen.
  const [ticks, setTicks] = useState<string[]>();
  if (data && !ticks) {
    setTicks(matches.map(versionOf));
  }
  const ticked = matches.filter(match => ticks?.includes(versionOf(match)));

  async function confirm(): Promise<void> {
    setBusy(true);
    let count = 0;
    for (const {id, result} of ticked) {
      if (!(await write.run({id, version: result.version}))) {
        break;
      }
      count += 1;
    }
    setBusy(false);
    haptic(count === ticked.length ? 'success' : 'error');
    if (count > 0) {
      toast(t('scoreboard.confirm.done', {count}));
    }
    if (count === matches.length && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return {
    read,
    games: matches.map(match => ({
      match,
      ticked: ticked.includes(match),
      toggle: () =>
        setTicks(
          (ticked.includes(match)
            ? ticked.filter(other => other !== match)
            : [...ticked, match]
          ).map(versionOf),
        ),
    })),
    count: ticked.length,
    confirm,
    busy,
    error: write.error,
  };
}
