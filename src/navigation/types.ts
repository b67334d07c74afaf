import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParamList = {
  SearchTab: undefined;
  FavouritesTab: undefined;
  QuizTab: { screen: 'QuizSetup'; pop: true } | undefined;
  SettingsTab: undefined;
};

/** The routes of the root stack and of each tab's stack. */
export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Search: undefined;
  Favourites: undefined;
  QuizSetup: undefined;
  Settings: undefined;
  Quiz: undefined;
  Results: undefined;
  Entry: { entryId: number; formKey?: string };
  Categories: undefined;
  Category: { slug: string };
  PronounOverview: undefined;
  ArticleRules: undefined;
  ArticleRule: { slug: string };
  Stats: undefined;
  About: undefined;
  SignIn: undefined;
  EmailAddress: undefined;
  EmailCode: { email: string };
  Account: undefined;
};

export type AppNavigation = NativeStackNavigationProp<StackParamList>;
export type ScreenProps<Route extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Route
>;
