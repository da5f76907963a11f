import {copyText} from './clipboard';
import type {ShareLink} from './types';

export const shareLink: ShareLink = async ({message, url}) => {
  if (!navigator.share) {
    return (await copyText(url)) === 'done' ? 'copied' : 'failed';
  }
  try {
    await navigator.share({text: message, url});
    return 'shared';
  } catch (error) {
    const closed = error instanceof DOMException && error.name === 'AbortError';
    return closed ? 'dismissed' : 'failed';
  }
};
