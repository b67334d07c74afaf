import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useDirection } from '../components/DirectionView';
import { useDismissActionToast } from '../components/ToastProvider';
import { QuizScreen } from '../screens/Quiz/QuizScreen';
import { ResultsScreen } from '../screens/Results/ResultsScreen';
import { EmailAddressScreen } from '../screens/SignIn/EmailAddressScreen';
import { EmailCodeScreen } from '../screens/SignIn/EmailCodeScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { useTheme } from '../theme';
import { sharedScreens, Stack, stackOptions } from './stack';
import { TabNavigator } from './TabNavigator';

export function RootNavigator(): ReactElement {
  const { colors, isDark } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer
      onStateChange={useDismissActionToast()}
      theme={theme}
      direction={useDirection()}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Quiz" component={QuizScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="Results" component={ResultsScreen} options={{ animation: 'fade' }} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="EmailAddress" component={EmailAddressScreen} />
        <Stack.Screen name="EmailCode" component={EmailCodeScreen} />
        {sharedScreens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
