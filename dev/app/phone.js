import { phone } from '@arnika/app/device';

export const device = phone;
