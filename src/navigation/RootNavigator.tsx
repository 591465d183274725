import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { CrashBoundary } from '../components/layout/CrashBoundary';
import { AuthorScreen } from '../screens/AuthorScreen';
import { BackupScreen } from '../screens/BackupScreen';
import { BookScreen } from '../screens/BookScreen';
import { CardScreen } from '../screens/CardScreen';
import { ExportHistoryScreen } from '../screens/ExportHistoryScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { FeedbackScreen } from '../screens/FeedbackScreen';
import { ImportHelpScreen } from '../screens/ImportHelpScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { NewCardScreen } from '../screens/NewCardScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { RecoveryScreen } from '../screens/RecoveryScreen';
import { RestoreScreen } from '../screens/RestoreScreen';
import { ReviewSessionScreen } from '../screens/ReviewSessionScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TagScreen } from '../screens/TagScreen';
import { TopicScreen } from '../screens/TopicScreen';
import { useAppSelector } from '../store/hooks';
import { selectLoadStatus } from '../store/selectors';
import { createNavigationTheme } from '../theme/libraryThemes';
import { useColors } from '../theme/useColors';
import { ExternalRequestRouter } from './ExternalRequestRouter';
import { TabNavigator } from './TabNavigator';
import type { StackParamList } from './types';
import { useSystemUi } from './useSystemUi';

const Stack = createNativeStackNavigator<StackParamList>();

/** No screen is a native modal, because one would cover the sheets and dialogs. */
export function RootNavigator(): ReactNode {
  const hasLibrary = useAppSelector(selectLoadStatus) === 'ready';
  const isMotionReduced = useReducedMotion();
  const colors = useColors();
  const theme = useMemo(() => createNavigationTheme(colors), [colors]);
  const [isReady, setIsReady] = useState(false);
  useSystemUi(isReady);

  return (
    <NavigationContainer theme={theme} onReady={() => setIsReady(true)}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
        screenLayout={({ children, navigation }) => (
          <CrashBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
            {children}
          </CrashBoundary>
        )}
      >
        {hasLibrary ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Screen name="ImportHelp" component={ImportHelpScreen} />
            <Stack.Screen name="Book" component={BookScreen} />
            <Stack.Screen name="Author" component={AuthorScreen} />
            <Stack.Screen name="Tag" component={TagScreen} />
            <Stack.Screen name="Topic" component={TopicScreen} />
            <Stack.Screen name="Card" component={CardScreen} />
            <Stack.Screen name="NewCard" component={NewCardScreen} />
            <Stack.Screen
              name="ReviewSession"
              component={ReviewSessionScreen}
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen name="Export" component={ExportScreen} />
            <Stack.Screen name="ExportHistory" component={ExportHistoryScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="Feedback" component={FeedbackScreen} />
          </>
        ) : (
          <Stack.Screen name="Recovery" component={RecoveryScreen} />
        )}
        <Stack.Screen name="Restore" component={RestoreScreen} navigationKey={String(hasLibrary)} />
      </Stack.Navigator>
      {isReady && hasLibrary && <ExternalRequestRouter />}
    </NavigationContainer>
  );
}
