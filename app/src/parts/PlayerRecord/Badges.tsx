import {
  badgeDescriptions,
  badgeNames,
  badges,
  type PlayerCard,
} from '@steka/core';
import {Button} from 'components/Button';
import {Icon} from 'components/Icon';
import {Row} from 'components/Layout';
import {ListRow} from 'components/ListRow';
import {Pill} from 'components/Pill';
import {Section} from 'components/Section';
import {Sheet} from 'components/Sheet';
import {Hint} from 'components/Text';
import {useLocale, useT} from 'i18n';
import {useState, type ReactNode} from 'react';

export function Badges({
  player: {badges: earned},
  own,
}: {
  player: PlayerCard;
  /** The owner sees what there is to earn even before the first. */
  own: boolean;
}): ReactNode {
  const t = useT();
  const locale = useLocale();
  const [open, setOpen] = useState(false);
  return (
    (own || earned.length > 0) && (
      <Section
        title={t('players.badges')}
        aside={t('players.badgeCount', {
          earned: earned.length,
          total: badges.length,
        })}>
        <Row wrap>
          {earned.length === 0 && <Hint>{t('players.noBadges')}</Hint>}
          {earned.map(badge => (
            <Pill
              key={badge}
              tone="gold"
              icon="award"
              label={badgeNames[locale][badge]}
            />
          ))}
        </Row>
        <Button
          variant="text"
          online={false}
          label={t('players.allBadges')}
          onPress={() => setOpen(true)}
        />
        <Sheet
          visible={open}
          title={t('players.allBadges')}
          onClose={() => setOpen(false)}>
          {badges.map(badge => (
            <ListRow
              key={badge}
              title={badgeNames[locale][badge]}
              detail={badgeDescriptions[locale][badge]}
              trailing={
                earned.includes(badge) && (
                  <Icon name="award" tone="gold" label={t('players.earned')} />
                )
              }
            />
          ))}
        </Sheet>
      </Section>
    )
  );
}
