import type {StaffPlayer} from '@steka/core';
import {useState, type ReactElement} from 'react';
import {useNavigate} from 'react-router';
import {Button} from '../../components/Button.tsx';
import {Dialog} from '../../components/Dialog.tsx';
import {TextField} from '../../components/fields.tsx';
import {ReasonButton} from '../../components/ReasonDialog.tsx';
import {useWords} from '../../i18n/index.ts';

export function AccountActions({player}: {player: StaffPlayer}): ReactElement {
  const {t} = useWords();
  const navigate = useNavigate();
  const [link, setLink] = useState('');
  const {id, displayName: name, email, suspended} = player;
  const step = suspended ? 'restore' : 'suspend';
  return (
    <>
      <ReasonButton
        write="issueResetLink"
        input={{id}}
        label={t('players.resetLink')}
        hint={t('players.resetLinkHint')}
        onDone={answer => setLink(answer.link)}
      />
      <ReasonButton
        write={`${step}Player`}
        input={{id}}
        tone={suspended ? 'plain' : 'danger'}
        label={t(`players.${step}`)}
        title={t(`players.${step}Title`, {name})}
        hint={t(`players.${step}Hint`)}
      />
      <ReasonButton
        write="removeFakes"
        input={{playerIds: [id]}}
        tone="danger"
        label={t('origin.removeThis')}
        title={t('origin.removeTitle', {name})}
        hint={t('origin.removeHint')}
        onDone={() => navigate('/log')}
      />
      {link && (
        <Dialog title={name} onClose={() => setLink('')}>
          <TextField
            label={t('players.linkLabel')}
            hint={t('players.linkHint', {email})}
            value={link}
            readOnly
            onFocus={event => event.target.select()}
          />
          <Button onClick={() => setLink('')}>{t('common.close')}</Button>
        </Dialog>
      )}
    </>
  );
}
