import { AppRegistry } from 'react-native';

import { App } from '../src/app/App';
import { createServices } from '../src/usecases/createServices';
import { applyBrowserWorkarounds } from './browserWorkarounds';
import { createBrowserClients } from './clients';
import { seedSampleData } from './samples';

const query = new URLSearchParams(location.search);

applyBrowserWorkarounds();
const clients = createBrowserClients(query);
if (query.has('sample')) seedSampleData(clients.clock.getNow());

const services = createServices(clients);
const Preview = () => <App services={services} />;

AppRegistry.registerComponent('Sketchweek', () => Preview);
AppRegistry.runApplication('Sketchweek', { rootTag: document.getElementById('root') });
