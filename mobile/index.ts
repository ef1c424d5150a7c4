// First, since expo-video's browser code needs the global that it sets up.
import 'expo-modules-core';
import './global.css';
import './lib/backup/background-task';
import { registerRootComponent } from 'expo';
import { App } from './navigation/app';

registerRootComponent(App);
