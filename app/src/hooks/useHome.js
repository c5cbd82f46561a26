import { homeQuery } from '../services/home';
import { useScreenQuery } from './useScreenQuery';

export const useHome = () => useScreenQuery(homeQuery);

export const useCanPayOnline = () => useHome().data?.onlinePayment === true;
