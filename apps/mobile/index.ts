import { registerRootComponent } from 'expo';
import { createApp } from './src/App';
import { createPlatform } from './src/platform/platform';

registerRootComponent(createApp(createPlatform()));
