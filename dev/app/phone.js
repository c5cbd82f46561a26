import { phone } from '@arnika/app/device';
import { createPushStandIn } from './pushStandIn.js';

export const device = { ...phone, push: createPushStandIn(phone.notifier) };
