import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  CONTROL_RADIUS,
  Icon,
  Text,
  Touchable,
  useColors,
  useLayoutScale,
  YStack,
} from '../../../components';
import type { ResultProfile } from '../../services/algorithm/runResult';

interface UnassessedStepRowProps {
  title?: string;
  steps: ResultProfile['unassessedSteps'];
  onOpenStep?: (nodeId: string) => void;
}

/** Names the deciding steps that were not assessed, and leads to the first of them. */
export function UnassessedStepRow({
  title,
  steps,
  onOpenStep,
}: UnassessedStepRowProps): ReactElement | null {
  const colors = useColors();
  const { isStacked } = useLayoutScale();
  const [firstStep] = steps;
  if (!firstStep) return null;

  const message = `Not assessed: ${steps.map((step) => step.title).join(', ')}`;
  const style = [
    styles.row,
    !isStacked && styles.inlineRow,
    { backgroundColor: colors.warningSurface },
  ];
  const description = (
    <>
      {!isStacked && <Icon icon={EyeOff} color="warning" size={20} />}
      <YStack flex={isStacked ? undefined : 1}>
        {title ? (
          <Text weight="semibold" color="warning">
            {title}
          </Text>
        ) : null}
        <Text variant="secondary" color="warning">
          {message}
        </Text>
      </YStack>
    </>
  );
  if (!onOpenStep) return <View style={style}>{description}</View>;
  return (
    <Touchable onPress={() => onOpenStep(firstStep.nodeId)} style={style}>
      {description}
      <Text weight="semibold" color="warning">
        Assess
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: CONTROL_RADIUS,
  },
  inlineRow: { flexDirection: 'row', alignItems: 'center' },
});
