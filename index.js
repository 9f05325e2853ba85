// Hermes has no Intl.PluralRules, and i18next needs it from its first line.
import 'intl-pluralrules';
// Other imports load on first use. This one must start now, to catch what fails in them.
import './adapters/phone/crashReporter';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { listenForCommands } from './adapters/phone/notifications';
import * as services from './adapters/phone/services';
import { App } from './src/App';
import { launch } from './src/launch';

const store = launch(services);

listenForCommands(async command => {
  await store.actions[command]();
});

AppRegistry.registerComponent('Ambledoro', () => () => createElement(App, { services, store }));
