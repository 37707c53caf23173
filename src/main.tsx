import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createPlatformDependencies } from './adapters/platform-dependencies';
import { createApp } from './bootstrap/create-app';
import { routeContext } from './bootstrap/route-context';

registerRootComponent(createApp(createPlatformDependencies(), routeContext));
