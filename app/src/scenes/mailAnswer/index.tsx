import {useWrite} from '@steka/client';
import {Button} from 'components/Button';
import {useT} from 'i18n';
import {useAppNavigation, useParams} from 'navigation/hooks';
import {MailedLink} from 'parts/MailedLink';
import {useState, type ReactNode} from 'react';

export function MailAnswerScene(): ReactNode {
  const t = useT();
  const {popTo, replace} = useAppNavigation();
  const {token, choice} = useParams('MailAnswer');
  const answer = useWrite('answerByMail');
  const [on, setOn] = useState(true);
  const [matchId, setMatchId] = useState<string>();

  async function say(yes: boolean): Promise<void> {
    setOn(yes);
    setMatchId((await answer.run({token, on: yes}))?.matchId);
  }

  const said = on ? 'saidYes' : 'saidNo';
  return (
    <MailedLink
      title={t('mail.answer.title')}
      write={answer}
      question={{
        icon: 'calendar-check',
        title: t('mail.answer.ask'),
        text: t('mail.answer.askText'),
      }}
      outcome={
        matchId
          ? {
              title: t(`mail.answer.${said}`),
              text: t(`mail.answer.${said}Text`),
              action: on
                ? {
                    label: t('mail.answer.open'),
                    onPress: () => replace('OwnMatch', {id: matchId}),
                  }
                : undefined,
            }
          : undefined
      }
      instead={{
        text: t('mail.answer.spentText'),
        action: {
          label: t('mail.answer.myMatches'),
          onPress: () => popTo('Tabs', {screen: 'Matches'}),
        },
      }}>
      {[false, true].map(yes => (
        <Button
          key={String(yes)}
          // The button that was tapped in the mail stands out here.
          variant={yes === (choice !== 'no') ? 'hero' : 'outline'}
          label={t(yes ? 'mail.answer.yes' : 'mail.answer.no')}
          busy={answer.busy && on === yes}
          disabled={answer.busy}
          onPress={() => say(yes)}
        />
      ))}
    </MailedLink>
  );
}
