import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { BladeMonitor } from '../components/blades/BladeMonitor';
import { layoutStyles } from '../components/common/layoutStyles';
import { useTheme } from '../context/ThemeContext';
import { AboutScreen } from '../screens/AboutScreen';
import { BladeSetFormScreen } from '../screens/BladeSetFormScreen';
import { GrindFormScreen } from '../screens/GrindFormScreen';
import { NewProgramScreen } from '../screens/NewProgramScreen';
import { ProgramEditorScreen } from '../screens/ProgramEditorScreen';
import { SessionFormScreen } from '../screens/SessionFormScreen';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<StackParamList>();

function MonitoredTabs(): ReactElement {
  return (
    <>
      <TabNavigator />
      <BladeMonitor />
    </>
  );
}

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <NavigationContainer theme={theme.navigation}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: layoutStyles.fill,
          animation: isMotionReduced ? 'none' : 'default',
        }}
      >
        <Stack.Screen name="Tabs" component={MonitoredTabs} />
        <Stack.Screen name="NewProgram" component={NewProgramScreen} />
        {/* The back swipe would take strokes that start near the left edge. */}
        <Stack.Screen name="ProgramEditor" component={ProgramEditorScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="SessionForm" component={SessionFormScreen} />
        <Stack.Screen name="BladeSetForm" component={BladeSetFormScreen} />
        <Stack.Screen name="GrindForm" component={GrindFormScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
