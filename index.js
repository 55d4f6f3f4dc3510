// Gives uuid the random numbers that Hermes lacks, so it comes first.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import notifee from 'react-native-notify-kit';
import {name} from './app.json';
import './global.css';
import {App} from './src/App';
import {services} from './src/native';

// The library requires a handler. A tap on a reminder only opens the app.
notifee.onBackgroundEvent(async () => {});

const Kempt = () => <App services={services} />;
AppRegistry.registerComponent(name, () => Kempt);
