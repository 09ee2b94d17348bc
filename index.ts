import './global.css';

import { registerRootComponent } from 'expo';

import { DeviceApp } from '@/app/DeviceApp';

registerRootComponent(DeviceApp);
