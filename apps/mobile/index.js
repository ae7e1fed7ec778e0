import { registerRootComponent } from 'expo';
import { watchForCrashes } from './src/api/crashes';
import { App } from './src/App';
// Run now, not at first use, so that on the web its download starts early.
import './src/navigation/signedInEntry';

watchForCrashes();
registerRootComponent(App);
