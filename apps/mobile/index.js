import { registerRootComponent } from 'expo';
import { watchForCrashes } from './src/api/crashes';
import { App } from './src/App';

watchForCrashes();
registerRootComponent(App);
