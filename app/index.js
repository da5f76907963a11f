import {AppRegistry} from 'react-native';
import {App} from './src/App';
import {lookForNews} from './src/data/lookout';
import {backgroundTask} from './src/services/backgroundTask';
import {crashReports} from './src/services/crashReports';
import {hearTaps} from './src/services/notificationTaps';

// Metro loads a module only when it is first used, so whatever must start with the bundle is called here.
crashReports.start();
hearTaps();
backgroundTask.define(lookForNews);

AppRegistry.registerComponent('Steka', () => App);
