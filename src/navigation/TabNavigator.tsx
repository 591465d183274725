import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/display/Icon';
import { LayersIcon, LibraryBigIcon, SearchIcon, TagsIcon, type IconComponent } from '../components/icons';
import { CrashBoundary } from '../components/layout/CrashBoundary';
import { LabelsScreen } from '../screens/LabelsScreen';
import { LibraryScreen } from '../screens/LibraryScreen';
import { ReviewScreen } from '../screens/ReviewScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { SIZE, SPACING } from '../theme/tokens';
import { TYPOGRAPHY } from '../theme/typography';
import { useColors } from '../theme/useColors';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(title: string, icon: IconComponent): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon icon={icon} size={23} color={focused ? 'primary' : 'onSurfaceVariant'} />
    ),
  };
}

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { ...TYPOGRAPHY.tabLabel, marginHorizontal: -SPACING.xs, maxWidth: 120 },
        tabBarStyle: { height: SIZE.header + bottom },
      }}
    >
      <Tab.Screen
        name="Library"
        component={LibraryScreen}
        options={createTabOptions(t('library.title'), LibraryBigIcon)}
      />
      <Tab.Screen
        name="Search"
        component={SearchScreen}
        options={createTabOptions(t('search.title'), SearchIcon)}
      />
      <Tab.Screen
        name="Labels"
        component={LabelsScreen}
        options={createTabOptions(t('labels.title'), TagsIcon)}
      />
      <Tab.Screen
        name="Review"
        component={ReviewScreen}
        options={createTabOptions(t('review.title'), LayersIcon)}
      />
    </Tab.Navigator>
  );
}
