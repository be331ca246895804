import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { DISCIPLINE_LABELS, TIMING_MODE_LABELS } from '../../domain/program/labels';
import type { Program } from '../../domain/program/types';
import { useFileTask } from '../../hooks/sharing/useFileTask';
import type { ShareRequest } from '../../services/sharing';
import { useAppDispatch } from '../../state/hooks';
import { shareProgram } from '../../state/sharingThunks';
import { radii } from '../../theme/tokens';
import { Banner } from '../common/Banner';
import { layoutStyles } from '../common/layoutStyles';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { RinkFigure } from '../pattern/RinkFigure';
import { CREATE_FAILURE_MESSAGE, ShareRow } from './ShareRow';

const THUMBNAIL_WIDTH = 104;

const FORMAT_OPTIONS = [
  {
    format: 'pdf',
    title: 'PDF summary',
    description: 'The pattern, elements and scores, to read or print',
    icon: 'document-text-outline',
  },
  {
    format: 'json',
    title: 'Program file',
    description: 'To open and edit in Rinktrace. Music and pictures are left out',
    icon: 'albums-outline',
  },
] as const;

interface ShareProgramSheetProps {
  /** Null hides the sheet. */
  program: Program | null;
  onClose(): void;
}

function ShareOptions({ program }: { program: Program }): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const { activeTaskName, failure, runTask } = useFileTask<ShareRequest['format']>();

  return (
    <>
      <View style={layoutStyles.row}>
        <RinkFigure strokes={program.strokes} width={THUMBNAIL_WIDTH} />
        <View style={layoutStyles.fill}>
          <Text variant="row" weight="semibold" numberOfLines={2}>
            {program.name}
          </Text>
          <Text variant="secondary">
            {DISCIPLINE_LABELS[program.discipline]} · {TIMING_MODE_LABELS[program.timingMode]}
          </Text>
        </View>
      </View>
      {failure && <Banner tone="error" icon="alert-circle" title="Not shared" message={failure.message} />}
      {FORMAT_OPTIONS.map(({ format, ...rowProps }) => (
        <View key={format} style={[styles.option, { borderColor: colors.border }]}>
          <ShareRow
            {...rowProps}
            isBusy={activeTaskName === format}
            isDisabled={activeTaskName !== null}
            onShare={(anchor) =>
              void runTask(format, CREATE_FAILURE_MESSAGE, () => dispatch(shareProgram(program, format, anchor)))
            }
          />
        </View>
      ))}
    </>
  );
}

/** Stays open after the system sheet closes, which reports neither success nor cancellation. */
export function ShareProgramSheet({ program, onClose }: ShareProgramSheetProps): ReactElement {
  return (
    <Sheet title="Share program" isVisible={program !== null} onClose={onClose}>
      {program && <ShareOptions program={program} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { borderWidth: 1, borderRadius: radii.card },
});
