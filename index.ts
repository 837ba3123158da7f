// First, so that the location task is defined even when the OS starts the app with no screen.
import './src/services/startUp';
import { registerRootComponent } from 'expo';
import App from './App';

registerRootComponent(App);
