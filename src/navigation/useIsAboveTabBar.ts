import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';

export function useIsAboveTabBar(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}
