import {useIsFocused} from '@react-navigation/native';
import {sendWrite, usePages, type Pages} from '@steka/client';
import type {Notice} from '@steka/core';
import {useAppDispatch} from 'data/hooks';
import {useEffect, useState} from 'react';

interface Inbox {
  notices: Pages<Notice>;
  /** Unread when the player came: these stay marked until they leave. */
  isNew: (notice: Notice) => boolean;
}

export function useInbox(): Inbox {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const notices = usePages('myNotices', {});
  const [newIds, setNewIds] = useState<string[]>([]);

  useEffect(() => {
    const unread = notices.items.filter(({read}) => !read).map(({id}) => id);
    if (focused && unread[0]) {
      setNewIds(ids => [...ids, ...unread]);
      dispatch(sendWrite({name: 'readNotices', input: {upToId: unread[0]}}));
    }
  }, [dispatch, focused, notices.items]);

  return {notices, isNew: ({id, read}) => !read || newIds.includes(id)};
}
