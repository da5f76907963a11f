import type {guardPage as GuardPage} from './pageGuard';

export const guardPage: typeof GuardPage = () => {
  const ask = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
};
