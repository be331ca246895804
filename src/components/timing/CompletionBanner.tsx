import type { ReactElement } from 'react';

import type { Partner } from '../../domain/program/types';
import { formatCount } from '../../domain/text/formatCount';
import { countFilledBars } from '../../domain/timing/beats';
import { useEditProgram } from '../../hooks/programs/useEditProgram';
import { useReplayCommand } from '../../hooks/timing/useReplayCommand';
import { selectPartnerView, selectProgram } from '../../state/editorSelectors';
import { useAppSelector } from '../../state/hooks';
import { selectTimingFlags } from '../../state/timingSelectors';
import { Banner } from '../common/Banner';

const COMPLETION_TITLES: Record<Partner, string> = {
  both: 'Everything is timed',
  man: 'The man’s part is timed',
  lady: 'The lady’s part is timed',
};

/** Shows once every visible entry is timed. It offers to fit the bar count to the steps, so that the replay ends with them. */
export function CompletionBanner({ isCompact }: { isCompact: boolean }): ReactElement {
  const editProgram = useEditProgram();
  const runCommand = useReplayCommand();
  const program = useAppSelector(selectProgram);
  const partnerView = useAppSelector(selectPartnerView);
  const flagCount = useAppSelector(selectTimingFlags).size;
  const bars = program.timingMode === 'beat' ? countFilledBars(program) : program.bars;
  const adjustmentHint = isCompact ? undefined : 'Tap a row to adjust it.';

  const action =
    bars === program.bars
      ? { label: 'Replay', onPress: () => runCommand(({ playFromStart }) => playFromStart()) }
      : {
          label: `Use ${formatCount(bars, 'bar')}`,
          onPress: () => editProgram((current) => ({ ...current, bars })),
        };

  return (
    <Banner
      tone={flagCount > 0 ? 'warning' : 'success'}
      icon={flagCount > 0 ? 'warning' : 'checkmark-circle'}
      title={flagCount > 0 ? `${formatCount(flagCount, 'start')} to check` : COMPLETION_TITLES[partnerView]}
      message={bars === program.bars ? adjustmentHint : `It takes ${formatCount(bars, 'bar')}, not ${program.bars}.`}
      action={action}
    />
  );
}
