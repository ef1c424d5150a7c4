import './global.css';
import './lib/backup/background-task';
import { registerRootComponent } from 'expo';
import { App } from './navigation/app';

registerRootComponent(App);
