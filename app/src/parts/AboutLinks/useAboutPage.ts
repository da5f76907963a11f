import {aboutLinkTo, type AboutPage} from '@steka/core';
import {useToast} from 'components/Toast';
import {useLocale, useT} from 'i18n';
import {buildInfo} from 'services/buildInfo';
import {openWebLink} from 'services/webLinks';

/** Opens one of the server's own pages outside the app, so that a form keeps what was typed. */
export function useAboutPage(): (page: AboutPage) => Promise<void> {
  const t = useT();
  const locale = useLocale();
  const toast = useToast();
  return async page => {
    const url = aboutLinkTo(buildInfo.serverUrl, page, locale);
    if ((await openWebLink(url)) === 'failed') {
      toast(t('settings.pageFailed', {url}), 'error');
    }
  };
}
