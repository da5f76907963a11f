import {useNavigation, type NavigationProp} from '@react-navigation/native';
import {useRead} from '@steka/client';
import type {MatchDetail} from '@steka/core';
import {useMe} from 'data/account';
import {useT} from 'i18n';
import {useParams} from 'navigation/hooks';
import type {MatchesSection, TabParams} from 'navigation/routes';

export const sections: MatchesSection[] = ['upcoming', 'requests', 'history'];

interface Matches {
  guest: boolean;
  section: MatchesSection;
  setSection: (section: MatchesSection) => void;
  labelOf: (section: MatchesSection) => string;
  awaiting: MatchDetail[];
}

export function useMatches(): Matches {
  const t = useT();
  const navigation = useNavigation<NavigationProp<TabParams, 'Matches'>>();
  const named = useParams('Matches').section;
  const summary = useRead('mySummary', {}).data;
  const awaiting = summary?.awaiting ?? [];
  const counts = {
    upcoming: awaiting.length,
    requests: summary?.requests,
    history: 0,
  };
  return {
    guest: useMe() === null,
    section: sections.find(section => section === named) ?? 'upcoming',
    setSection: section => navigation.setParams({section}),
    labelOf: value =>
      t(`play.matches.${value}`) + (counts[value] ? ` (${counts[value]})` : ''),
    awaiting,
  };
}
