// Hermes has neither crypto.getRandomValues nor Intl.PluralRules.
import 'react-native-get-random-values';
import 'intl-pluralrules';

import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import dictionaryManifest from './assets/dictionary/manifest.json';
import { version } from './package.json';
import { App } from './src/App';
import { createNativeServices } from './src/services/native';

const services = createNativeServices({
  dictionaryFileName: dictionaryManifest.fileName,
  appVersion: version,
});

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
