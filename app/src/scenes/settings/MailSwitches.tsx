import {noticeGroups, type Me, type NoticeGroup} from '@steka/core';
import {useOffline} from 'components/Offline';
import {Section} from 'components/Section';
import {SwitchRow} from 'components/SwitchRow';
import {Hint} from 'components/Text';
import {useT} from 'i18n';
import {VerifyEmail} from 'parts/VerifyEmail';
import {useWriteWithToast} from 'parts/WriteButton/useWriteWithToast';
import {useState, type ReactNode} from 'react';

function GroupSwitch({
  group,
  on,
}: {
  group: NoticeGroup;
  on: boolean;
}): ReactNode {
  const t = useT();
  const offline = useOffline();
  const write = useWriteWithToast('switchMail');
  // The switch moves under the finger, and goes back if the server refuses.
  const [wanted, setWanted] = useState(on);
  return (
    <SwitchRow
      label={t(`mail.groups.${group}`)}
      detail={t(`mail.details.${group}`)}
      value={write.busy ? wanted : on}
      disabled={offline || write.busy}
      onChange={value => {
        setWanted(value);
        write.run({group, on: value});
      }}
    />
  );
}

export function MailSwitches({me}: {me: Me}): ReactNode {
  const t = useT();
  return (
    <Section title={t('mail.title')}>
      <VerifyEmail />
      {noticeGroups.map(group => (
        <GroupSwitch
          key={group}
          group={group}
          on={!me.mutedGroups.includes(group)}
        />
      ))}
      <Hint>{t('mail.hint')}</Hint>
    </Section>
  );
}
