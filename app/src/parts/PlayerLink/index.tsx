import {PlayerLine} from 'components/PlayerLine';
import {useAppNavigation} from 'navigation/hooks';
import type {ComponentProps, ReactNode} from 'react';

/** A player's line that opens their card. */
export function PlayerLink(
  props: Omit<ComponentProps<typeof PlayerLine>, 'onPress'>,
): ReactNode {
  const {navigate} = useAppNavigation();
  const {id} = props.player;
  return <PlayerLine {...props} onPress={() => navigate('Player', {id})} />;
}
