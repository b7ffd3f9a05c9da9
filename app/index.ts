import './src/utils/configureZod.ts';
import { registerRootComponent } from 'expo';
import { App } from './App.tsx';

registerRootComponent(App);
