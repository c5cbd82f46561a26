import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

// Screens stay mounted under others. These rest while theirs is covered, and refresh on its return.

export const useScreenQuery = (query) => useQuery({ ...query, subscribed: useIsFocused() });

export const useScreenPages = (query) => useInfiniteQuery({ ...query, subscribed: useIsFocused() });
