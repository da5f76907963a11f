import type {MatchAction, MatchDetail} from '@steka/core';
import {Screen} from 'components/Screen';
import {StateView} from 'components/StateView';
import {useRead} from 'data/reads';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {useState, type ComponentType, type ReactNode} from 'react';

interface Props {
  id: string;
  action: MatchAction;
  title: string;
  form: ComponentType<{match: MatchDetail}>;
}

/** Loads a match and shows the form for one action on it, if that action is open to the player. */
export function MatchForm({id, action, title, form: Form}: Props): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const {data, ...read} = useRead('match', {id});
  // Once open, the form stays whatever becomes of the match, so nothing typed is lost.
  const [opened, setOpened] = useState<MatchDetail>();
  if (!opened && data?.actions.includes(action)) {
    setOpened(data);
  }
  return opened ? (
    <Form match={data ?? opened} />
  ) : (
    <Screen title={title} onBack={navigation.goBack}>
      <StateView
        {...read}
        empty={{
          icon: 'circle-check',
          title: t('results.nothingToDo'),
          text: t('results.nothingToDoHint'),
          action: {
            label: t('results.openMatch'),
            online: false,
            onPress: () => navigation.popTo('Match', {id}),
          },
        }}
      />
    </Screen>
  );
}
