import type {reloadPage as ReloadPage} from './reloadPage';

export const reloadPage: typeof ReloadPage = () => location.reload();
