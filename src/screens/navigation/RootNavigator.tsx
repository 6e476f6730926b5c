import type { DefaultTheme } from '@react-navigation/native';
import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FONT_FAMILIES, useActiveColorScheme, useColors } from '../../../components';
import { renderAlgorithmRoutes } from '../algorithms/algorithmRoutes';
import { renderCalculatorRoutes } from '../calculators/calculatorRoutes';
import { renderHistoryRoutes } from '../history/historyRoutes';
import { renderPracticeRoutes } from '../practice/practiceRoutes';
import { renderProfileRoutes } from '../profiles/profileRoutes';
import { renderReferenceRoutes } from '../reference/referenceRoutes';
import { renderSettingsRoutes } from '../settings/settingsRoutes';
import { Stack } from './rootStack';
import { TabNavigator } from './TabNavigator';

const NAVIGATION_FONTS: typeof DefaultTheme.fonts = {
  regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' },
  medium: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' },
  bold: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal' },
  heavy: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
};

export function RootNavigator(): ReactElement {
  const colors = useColors();
  const theme = {
    dark: useActiveColorScheme() === 'dark',
    fonts: NAVIGATION_FONTS,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.critical,
    },
  };
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenOptions={{
          headerBackButtonDisplayMode: 'minimal',
          headerShadowVisible: false,
          headerStyle: { backgroundColor: colors.background },
          headerTintColor: colors.accent,
          headerTitleAlign: 'center',
          headerTitleStyle: {
            color: colors.text,
            fontFamily: FONT_FAMILIES.semibold,
            fontSize: 17,
          },
        }}
      >
        <Stack.Screen
          name="Tabs"
          component={TabNavigator}
          options={{ headerShown: false, title: 'Sonotrail' }}
        />
        {renderAlgorithmRoutes()}
        {renderCalculatorRoutes()}
        {renderProfileRoutes()}
        {renderReferenceRoutes()}
        {renderHistoryRoutes()}
        {renderSettingsRoutes()}
        {renderPracticeRoutes()}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
