import { AppRegistry } from 'react-native';
import notifee from '@notifee/react-native';
import App from './App';
import { name as appName } from './app.json';
import { noteAlertEvent } from './src/services/notifications/notifee-service';

notifee.onBackgroundEvent(noteAlertEvent);

AppRegistry.registerComponent(appName, () => App);
