import { profileQuery } from '../services/profile';
import { useScreenQuery } from './useScreenQuery';

export const useProfile = () => useScreenQuery(profileQuery);
