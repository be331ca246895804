import type { ReactElement } from 'react';

import { selectPartnerView } from '../../state/editorSelectors';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { setPartnerView } from '../../state/slices/editorSlice';
import { SegmentedControl } from '../common/SegmentedControl';
import { PARTNER_OPTIONS } from '../elements/partnerOptions';

interface PartnerViewControlProps {
  /** Names the control for screen readers. It differs by pane, because a tablet shows three at once. */
  label: string;
}

/** Switches the partner view, which all panes share. */
export function PartnerViewControl({ label }: PartnerViewControlProps): ReactElement {
  const dispatch = useAppDispatch();
  const partnerView = useAppSelector(selectPartnerView);

  return (
    <SegmentedControl
      label={label}
      options={PARTNER_OPTIONS}
      value={partnerView}
      onChange={(partner) => dispatch(setPartnerView(partner))}
    />
  );
}
