import Share from 'react-native-share';
import {orElse} from './attempt';
import type {ShareLink, ShareOutcome} from './types';

export const shareLink: ShareLink = ({message, url}) =>
  orElse<ShareOutcome>('failed', async () => {
    const {success} = await Share.open({message, url, failOnCancel: false});
    return success ? 'shared' : 'dismissed';
  });
