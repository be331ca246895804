import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState } from '../components/common/EmptyState';
import { FloatingButton } from '../components/common/FloatingButton';
import { IconButton } from '../components/common/IconButton';
import { layoutStyles } from '../components/common/layoutStyles';
import { TabScreen } from '../components/common/TabScreen';
import { ProgramList } from '../components/programs/ProgramList';
import { RinkIllustration } from '../components/programs/RinkIllustration';
import { SharedProgramDialogs } from '../components/sharing/SharedProgramDialogs';
import { useOpenEditor } from '../hooks/programs/useOpenEditor';
import { useProgramList } from '../hooks/programs/useProgramList';
import { useOpenSharedProgram } from '../hooks/sharing/useOpenSharedProgram';

const IMPORT_LABEL = 'Open a shared program';

export function ProgramListScreen(): ReactElement {
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const { hasPrograms, matchingPrograms } = useProgramList(query);
  const sharedProgramFlow = useOpenSharedProgram(useOpenEditor());

  function openNewProgramForm(): void {
    setQuery('');
    navigation.navigate('NewProgram');
  }

  function openSharedProgram(): void {
    setQuery('');
    sharedProgramFlow.pickFile();
  }

  return (
    <TabScreen
      title="Programs"
      actions={
        hasPrograms && (
          <IconButton
            icon="download-outline"
            iconSize={24}
            label={IMPORT_LABEL}
            color="primary"
            onPress={openSharedProgram}
          />
        )
      }
    >
      {hasPrograms ? (
        <>
          <ProgramList programs={matchingPrograms} query={query} onChangeQuery={setQuery} />
          <FloatingButton label="New" onPress={openNewProgramForm} />
        </>
      ) : (
        <ScrollView contentContainerStyle={layoutStyles.content}>
          <EmptyState
            illustration={<RinkIllustration />}
            title="No programs yet"
            message="Trace your pattern on the rink, add your elements and watch the score add up."
            action={{ label: 'Create a program', icon: 'add', onPress: openNewProgramForm }}
            secondaryAction={{ label: IMPORT_LABEL, onPress: openSharedProgram }}
          />
        </ScrollView>
      )}
      <SharedProgramDialogs flow={sharedProgramFlow} />
    </TabScreen>
  );
}
