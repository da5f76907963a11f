import {useIsFocused} from '@react-navigation/native';
import {useRead} from '@steka/client';
import type {MatchAction, MatchDetail} from '@steka/core';
import {StateScreen} from 'components/Screen/StateScreen';
import {useT} from 'i18n';
import type {ParseKeys} from 'i18next';
import {useAppNavigation, useParams} from 'navigation/hooks';
import {useState, type ComponentType, type ReactNode} from 'react';

export interface FormProps {
  match: MatchDetail;
  /** Set where the match has moved on under the open form: it says why nothing can be sent. */
  closed: string | undefined;
}

/** A scene that loads a match and shows a form on it, if one of these actions is open to the player. */
export function matchFormScene(
  actions: MatchAction[],
  title: ParseKeys,
  Form: ComponentType<FormProps>,
): ComponentType {
  return function MatchFormScene(): ReactNode {
    const {id} = useParams('Match');
    const t = useT();
    const navigation = useAppNavigation();
    const focused = useIsFocused();
    const {data, ...read} = useRead('match', {id});
    // Once open, the form stays whatever becomes of the match, so nothing typed is lost.
    const [opened, setOpened] = useState<MatchDetail>();
    const offers = (match: MatchDetail): boolean =>
      actions.some(action => match.actions.includes(action));
    if (!opened && data && offers(data)) {
      setOpened(data);
    }
    if (opened) {
      const match = data ?? opened;
      const news = match.story.slice(opened.story.length).at(-1);
      const closed = [
        news && t(`results.story.${news.kind}`),
        t('results.closed'),
      ]
        .filter(Boolean)
        .join('. ');
      // A form that slides away after its own save has nothing to explain.
      const open = offers(match) || !focused;
      return <Form match={match} closed={open ? undefined : closed} />;
    }
    return (
      <StateScreen
        title={t(title)}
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
    );
  };
}
