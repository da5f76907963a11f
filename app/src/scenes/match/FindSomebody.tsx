import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Row} from 'components/Layout';
import {Section} from 'components/Section';
import {Hint} from 'components/Text';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {PlayerLink} from 'parts/PlayerLink';
import type {ReactNode} from 'react';
import type {MatchView} from './useMatch';
import {useSuggestedPlayers} from './useMatchReads';

/** What a host can do while nobody has answered the post. */
export function FindSomebody({
  view: {match, share},
}: {
  view: MatchView;
}): ReactNode {
  const t = useT();
  const {navigate} = useAppNavigation();
  const players = useSuggestedPlayers(match);
  return (
    <Section title={t('hearing.find.title')}>
      {share && (
        <Button
          variant="primary"
          icon="share-2"
          label={t('play.match.shareWithFriends')}
          online={false}
          onPress={share}
        />
      )}
      {players.map(player => (
        <Card key={player.id}>
          <PlayerLink player={player} />
          <Row wrap spread>
            <Hint>{t(`hearing.find.${player.reason}`)}</Hint>
            <Button
              icon="swords"
              label={t('players.challenge')}
              spokenLabel={`${t('players.challenge')}: ${player.displayName}`}
              onPress={() =>
                navigate('PostGame', {
                  againId: match.id,
                  challengedId: player.id,
                })
              }
            />
          </Row>
        </Card>
      ))}
    </Section>
  );
}
