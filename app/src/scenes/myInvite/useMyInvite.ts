import {useRead, useWrite} from '@steka/client';
import {linkTo} from '@steka/core';
import {useToast} from 'components/Toast';
import {useT} from 'i18n';
import {useEffect, useEffectEvent, useState} from 'react';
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

  async function load(): Promise<void> {
    setCode('');
    setCode((await create.run({}))?.code ?? '');
  }

  const renew = useEffectEvent(load);
  useEffect(() => {
    renew();
  }, []);
  // Once someone has scanned the code, a new one takes its place for the next player at the table.
  useEffect(() => {
    if (used) {
      renew();
    }
  }, [used]);

  /**
   * An invite works once, so one that has left is replaced. It is made beforehand, since a browser copies and
   * shares only straight after a tap. A share sheet that says it was closed may still have sent it.
   */
  function handedOver(outcome: string): void {
    if (outcome === 'failed') {
      toast(t('community.invite.failed'), 'error');
      return;
    }
    if (outcome === 'done' || outcome === 'copied') {
      toast(t('play.match.linkCopied'));
    }
    load();
  }

  return {
    link: code ? linkTo(buildInfo.serverUrl, 'invite', code) : undefined,
    error: create.error,
    load,
    copy: link => copyText(link).then(handedOver),
    share: url =>
      shareLink({message: t('community.invite.message'), url}).then(handedOver),
  };
}
