import { registerRootComponent } from 'expo';

import { createApp } from '@/app/createApp';
import { createDeviceServices } from '@/services/device/createDeviceServices';

registerRootComponent(createApp(createDeviceServices()));
