import Columns2 from 'lucide-react-native/icons/columns-2';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { memo, useState, type ReactElement } from 'react';
import { Chip, Sheet, XStack } from '../../../components';
import { IllustrationCard } from '../../components/illustrations/IllustrationCard';
import { IllustrationComparison } from '../../components/illustrations/IllustrationComparison';
import { HowToScanSheet } from '../../components/step/HowToScanSheet';
import type { Step } from '../../services/algorithm/listSteps';

/** The moving illustration of a step, with its "How to scan" and "Compare" sheets. */
export const StepScan = memo(function StepScan({ node, option }: Step): ReactElement | null {
  const [openSheet, setOpenSheet] = useState<'howToScan' | 'compare'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const illustrationId = option?.illustrationId ?? node.illustrationId;
  if (!illustrationId) return null;

  const comparisonItems = node.options.flatMap(({ illustrationId, label }) =>
    illustrationId ? [{ illustrationId, label }] : [],
  );
  return (
    <>
      <IllustrationCard illustrationId={illustrationId} isFlexible>
        <XStack justifyContent="space-between" paddingHorizontal={10} paddingTop={2}>
          <Chip
            label="How to scan"
            icon={Crosshair}
            maxScale={1.1}
            onPress={() => setOpenSheet('howToScan')}
          />
          <Chip
            label="Compare"
            icon={Columns2}
            maxScale={1.1}
            onPress={() => setOpenSheet('compare')}
          />
        </XStack>
      </IllustrationCard>
      {openSheet === 'howToScan' && <HowToScanSheet node={node} onClose={closeSheet} />}
      <Sheet isOpen={openSheet === 'compare'} title={node.title} onClose={closeSheet}>
        <IllustrationComparison items={comparisonItems} />
      </Sheet>
    </>
  );
});
