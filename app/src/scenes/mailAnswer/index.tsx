import {Button} from 'components/Button';
import {useT} from 'i18n';
import {useAppNavigation, useParams} from 'navigation/hooks';
import {MailedLink} from 'parts/MailedLink';
import {useMailedLink} from 'parts/MailedLink/useMailedLink';
import type {ReactNode} from 'react';

export function MailAnswerScene(): ReactNode {
  const t = useT();
  const {popTo, replace} = useAppNavigation();
  const {token, choice} = useParams('MailAnswer');
  const link = useMailedLink('answerByMail');
  const on = link.sent?.on;
  const matchId = link.answer?.matchId;
  const said = on ? 'saidYes' : 'saidNo';
  return (
    <MailedLink
      topic="answer"
      icon="calendar-check"
      link={link}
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
        label: t('mail.answer.myMatches'),
        onPress: () => popTo('Tabs', {screen: 'Matches'}),
      }}>
      {[false, true].map(yes => (
        <Button
          key={String(yes)}
          // The button that was tapped in the mail stands out here.
          variant={yes === (choice !== 'no') ? 'hero' : 'outline'}
          label={t(yes ? 'mail.answer.yes' : 'mail.answer.no')}
          busy={link.busy && on === yes}
          disabled={link.busy}
          onPress={() => link.send({token, on: yes})}
        />
      ))}
    </MailedLink>
  );
}
