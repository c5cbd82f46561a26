import { Platform } from 'react-native';
import { client } from './client';
import { kept, paged } from './queries';

export const notificationsQuery = kept(
  paged(['notifications'], (cursor) => client.get('/notifications', { params: { cursor } })),
);

export const markNotificationRead = (id) => client.post(`/notifications/${id}/read`);

export const registerDeviceToken = (token) =>
  client.post('/device-tokens', { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' });
