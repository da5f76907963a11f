import {useRead, useWrite} from '@steka/client';
import {linkTo} from '@steka/core';
import {useToast} from 'components/Toast';
import {useT} from 'i18n';
import {useState, useEffect} from 'react';
import {buildInfo} from 'services/buildInfo';
import {copyText} from 'services/clipboard';
import {shareLink} from 'services/share';

interface MyInvite {
  link: string | undefined;
  error: string | undefined;
  load: () => void;
  copy: (link: string) => void;
  share: (link: string) => void;
}

export function useMyInvite(): MyInvite {
  const t = useT();
  const toast = useToast();
  const create = useWrite('createInvite');
  const [code, setCode] = useState('');
  const used = useRead('invite', {code}, {skip: !code}).data?.used;
  const needed = !code || used;

  async function load(): Promise<void> {
    setCode((await create.run({}))?.code ?? code);
  }

  // Once someone has scanned the code, a new one takes its place for the next player at the table.
  useEffect(() => {
    if (needed) {
      load();
    }
    // eslint-disable-next-line react-hooks/exhaustive-deps
  }, [needed]);

  function tell(outcome: string): void {
    if (outcome === 'failed') {
      toast(t('community.invite.failed'), 'error');
    } else if (outcome === 'done' || outcome === 'copied') {
      toast(t('community.invite.copied'));
    }
  }

  return {
    link: needed ? undefined : linkTo(buildInfo.serverUrl, 'invite', code),
    error: create.error,
    load,
    copy: link => copyText(link).then(tell),
    share: url =>
      shareLink({message: t('community.invite.message'), url}).then(tell),
  };
}
