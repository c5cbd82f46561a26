import Toast from 'react-native-toast-message';
import { messageOf } from '../constants/wording';

export const toast = (message) => Toast.show({ type: 'success', text1: message });

export const toastTrouble = (message) =>
  Toast.show({ type: 'error', text1: message, visibilityTime: 6000 });

export const toastFailure = (error) => toastTrouble(messageOf(error));
