import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AboutScreen } from '../screens/About/AboutScreen';
import { AccountScreen } from '../screens/Account/AccountScreen';
import { ArticleRuleScreen } from '../screens/ArticleRule/ArticleRuleScreen';
import { ArticleRulesScreen } from '../screens/ArticleRules/ArticleRulesScreen';
import { CategoriesScreen } from '../screens/Categories/CategoriesScreen';
import { CategoryScreen } from '../screens/Category/CategoryScreen';
import { EntryScreen } from '../screens/Entry/EntryScreen';
import { PronounOverviewScreen } from '../screens/PronounOverview/PronounOverviewScreen';
import { StatsScreen } from '../screens/Stats/StatsScreen';
import type { StackParamList } from './types';

export const Stack = createNativeStackNavigator<StackParamList>();

export const stackOptions = { headerShown: false };

/** Every stack has these screens, so they open in the current tab or above a quiz's results. */
export const sharedScreens = (
  <Stack.Group>
    <Stack.Screen name="Entry" component={EntryScreen} />
    <Stack.Screen name="PronounOverview" component={PronounOverviewScreen} />
    <Stack.Screen name="Categories" component={CategoriesScreen} />
    <Stack.Screen name="Category" component={CategoryScreen} />
    <Stack.Screen name="ArticleRules" component={ArticleRulesScreen} />
    <Stack.Screen name="ArticleRule" component={ArticleRuleScreen} />
    <Stack.Screen name="Stats" component={StatsScreen} />
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
  </Stack.Group>
);
