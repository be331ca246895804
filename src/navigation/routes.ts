import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParamList = {
  Programs: undefined;
  Metronome: undefined;
  Tools: undefined;
  Log: { view: 'sessions' | 'blades' | 'stats' } | undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
  NewProgram: undefined;
  /** Shows the program that `openProgram` put in the store. */
  ProgramEditor: undefined;
  SessionForm: { sessionId?: string };
  BladeSetForm: { bladeSetId?: string };
  GrindForm: { bladeSetId: string; grindId?: string };
  About: undefined;
};

// Types `useNavigation()` in screens and components, which do not import from this directory.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
