import { registerRootComponent } from 'expo';
import { createApp } from './src/App';
import { createPlatform } from './src/platform/platform';
import { watchReleases } from './src/platform/releases/releases';

registerRootComponent(createApp({ ...createPlatform(), releases: watchReleases() }));
