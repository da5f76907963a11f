import {AppRegistry} from 'react-native';
import {App} from './src/App';
import {crashReports} from './src/services/crashReports';

crashReports.start();

AppRegistry.registerComponent('Steka', () => App);
