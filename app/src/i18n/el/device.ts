import type {device as english} from '../en/device';
import type {Translation} from '../translation';

export const device: Translation<typeof english> = {};
