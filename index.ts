// First, and at module scope: the system may start the app for a location event with no screen.
import './src/services/map/backgroundTask';
import { registerRootComponent } from 'expo';
import App from './App';

registerRootComponent(App);
