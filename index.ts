// First, so that the background task is defined even when no screen starts.
import './src/services/tracking';
import { registerRootComponent } from 'expo';
import App from './App';
import { keepAppShell } from './src/services/device/appShell';

keepAppShell();
registerRootComponent(App);
