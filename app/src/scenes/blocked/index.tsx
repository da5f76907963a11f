import {Banner} from 'components/Banner';
import {Button, ButtonRow} from 'components/Button';
import {Card} from 'components/Card';
import {PagedList} from 'components/PagedList';
import {PlayerLine} from 'components/PlayerLine';
import {Screen} from 'components/Screen';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import type {ReactNode} from 'react';
import {useBlocked} from './useBlocked';

export function BlockedScene(): ReactNode {
  const t = useT();
  const {navigate} = useAppNavigation();
  const {list, unblock} = useBlocked();
  return (
    <Screen
      fixed
      title={t('players.links.Blocked')}
      top={unblock.error && <Banner tone="error" text={unblock.error} />}>
      <PagedList
        {...list}
        keyOf={player => player.id}
        empty={{
          icon: 'ban',
          title: t('community.blocked.empty'),
          text: t('community.blocked.emptyText'),
        }}
        renderItem={player => (
          <Card>
            <PlayerLine player={player} />
            <ButtonRow>
              <Button
                label={t('community.menu.report')}
                onPress={() =>
                  navigate('ReportPlayer', {
                    id: player.id,
                    context: 'blocked',
                    name: player.displayName,
                  })
                }
              />
              <Button
                label={t('community.blocked.unblock')}
                spokenLabel={t('community.blocked.unblockName', {
                  name: player.displayName,
                })}
                disabled={unblock.disabled}
                onPress={() => unblock.run({id: player.id})}
              />
            </ButtonRow>
          </Card>
        )}
      />
    </Screen>
  );
}
