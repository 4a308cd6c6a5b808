import { registerRootComponent } from 'expo';

import { createApp } from './create-app';
import { createNativeAdapters } from './native/create-native-adapters';

// Creating the adapters registers Notifee's background handler. That has to happen here, because
// Android runs this file without rendering anything to deliver a notification event.
registerRootComponent(createApp(createNativeAdapters()));
