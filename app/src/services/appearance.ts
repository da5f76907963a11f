import {Appearance} from 'react-native';
import type {FollowTheme} from './types';

export const followTheme: FollowTheme = theme =>
  Appearance.setColorScheme(theme === 'system' ? 'auto' : theme);
