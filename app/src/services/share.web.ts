import {copyText} from './clipboard';
import type {ShareLink} from './types';

export const shareLink: ShareLink = async ({message, url, copyMessage}) => {
  if (!navigator.share) {
    const text = copyMessage ? `${message} ${url}` : url;
    return (await copyText(text)) === 'done' ? 'copied' : 'failed';
  }
  try {
    await navigator.share({text: message, url});
    return 'shared';
  } catch (error) {
    const closed = error instanceof DOMException && error.name === 'AbortError';
    return closed ? 'dismissed' : 'failed';
  }
};
