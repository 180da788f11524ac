import { registerApp } from '@/app/registerApp';
import { createDeviceServices } from '@/lib/adapters/deviceServices';

registerApp(createDeviceServices);
