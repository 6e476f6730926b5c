import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { AdviceList } from '../AdviceList';
import { Callout, Section, Sheet, useLayoutScale } from '../../../components';
import type { ResultAlert } from '../../services/algorithm/runResult';

interface AlertSheetProps {
  /** The sheet is open while this has entries. */
  alerts: readonly ResultAlert[];
  onClose: () => void;
  footer?: ReactNode;
}

export function AlertSheet({ alerts, onClose, footer }: AlertSheetProps): ReactElement {
  // With large text, pinned buttons would hide the first actions.
  const { isStacked } = useLayoutScale();
  const title = alerts.length > 1 ? 'Time-critical findings' : 'Time-critical finding';
  return (
    <Sheet isOpen={alerts.length > 0} title={title} onClose={onClose} footer={!isStacked && footer}>
      {alerts.map((alert) => (
        <Fragment key={alert.id}>
          <Callout
            tone="critical"
            icon={TriangleAlert}
            title={alert.title}
            message={alert.message}
          />
          <Section title="First actions">
            <AdviceList items={alert.actions} />
          </Section>
        </Fragment>
      ))}
      {isStacked && footer}
    </Sheet>
  );
}
