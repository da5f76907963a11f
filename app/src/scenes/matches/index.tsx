import {Button} from 'components/Button';
import {IconButton} from 'components/IconButton';
import {Screen} from 'components/Screen';
import {Segmented} from 'components/Segmented';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {HistoryList} from 'parts/HistoryList';
import {SignInPrompt} from 'parts/SignInPrompt';
import type {ReactNode} from 'react';
import {useTightSpace} from 'theme';
import {RequestList} from './RequestList';
import {Upcoming} from './Upcoming';
import {sections, useMatches} from './useMatches';

export function MatchesScene(): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();

  const {section, setSection, labelOf, awaiting, guest} = useMatches();
  const title = t('account.tabs.Matches');
  const tight = useTightSpace();
  const logGame = {
    label: t('results.log.title'),
    onPress: () => navigation.navigate('LogGame'),
  };
  if (guest) {
    return (
      <Screen tab title={title}>
        <SignInPrompt />
      </Screen>
    );
  }
  return (
    <Screen
      tab
      fixed
      title={title}
      leading={tight && <IconButton icon="plus" {...logGame} />}
      actions={
        <IconButton
          icon="search"
          label={t('play.search.title')}
          onPress={() => navigation.navigate('PlayerSearch')}
        />
      }
      top={
        <>
          <Segmented
            label={title}
            options={sections}
            labelOf={labelOf}
            value={section}
            onChange={setSection}
          />
          {!tight && <Button icon="plus" online={false} {...logGame} />}
        </>
      }>
      {section === 'upcoming' && <Upcoming awaiting={awaiting} />}
      {section === 'requests' && <RequestList />}
      {section === 'history' && <HistoryList />}
    </Screen>
  );
}
