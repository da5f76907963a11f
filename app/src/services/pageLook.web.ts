import type {followLook as FollowLook} from './pageLook';

export const followLook: typeof FollowLook = (locale, scheme) => {
  document.documentElement.lang = locale;
  document.documentElement.style.colorScheme = scheme;
};
