import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { FavouritesScreen } from '../screens/Favourites/FavouritesScreen';
import { QuizSetupScreen } from '../screens/QuizSetup/QuizSetupScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { ResumeQuizPrompt } from './ResumeQuizPrompt';
import { sharedScreens, Stack, stackOptions } from './stack';
import { TabBar } from './TabBar';
import type { ScreenProps, StackParamList, TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

function createTabStack<Route extends keyof StackParamList>(
  name: Route,
  component: ComponentType<ScreenProps<Route>>,
): ComponentType {
  return function TabStack() {
    return (
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name={name} component={component} />
        {sharedScreens}
      </Stack.Navigator>
    );
  };
}

const SearchStack = createTabStack('Search', SearchScreen);
const FavouritesStack = createTabStack('Favourites', FavouritesScreen);
const QuizStack = createTabStack('QuizSetup', QuizSetupScreen);
const SettingsStack = createTabStack('Settings', SettingsScreen);

export function TabNavigator(): ReactElement {
  return (
    <>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="SearchTab" component={SearchStack} />
        <Tabs.Screen name="FavouritesTab" component={FavouritesStack} />
        <Tabs.Screen name="QuizTab" component={QuizStack} />
        <Tabs.Screen name="SettingsTab" component={SettingsStack} />
      </Tabs.Navigator>
      <ResumeQuizPrompt />
    </>
  );
}
