// uuid needs this polyfill of crypto.getRandomValues, so it is imported first.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { Main } from './src/main';

AppRegistry.registerComponent(appName, () => Main);
