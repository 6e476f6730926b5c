import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import {
  Button,
  ButtonRow,
  DoubleTapGuard,
  Icon,
  Text,
  TONE_COLORS,
  useAnnouncement,
  useLayoutScale,
  XStack,
  YStack,
} from '../../../../components';
import { useSettings } from '../../../hooks/appState';
import type { MeasurementFormState } from '../../../hooks/useMeasurementForm';
import type { UnitQuestion } from '../../../services/calculators/findUnitQuestion';
import type { MeasurementForm } from '../../../services/calculators/measurementForm';
import { formatValue } from '../../../services/calculators/quantity';
import type { ResultHandling } from '../resultHandling';
import { describeStatus, getCurrentResult } from './describeStatus';

/** The footer shares a small screen with the keyboard and the focused field. */
const MAX_FOOTER_SCALE = 1.15;

interface UnitQuestionViewProps {
  question: UnitQuestion;
  onAnswer: (form: MeasurementForm) => void;
}

function UnitQuestionView({ question, onAnswer }: UnitQuestionViewProps): ReactElement {
  const text = `Did you measure in ${question.suspectedUnit}?`;
  useAnnouncement(text);
  return (
    <>
      <XStack role="alert" gap={8} alignItems="center">
        <Icon icon={TriangleAlert} size={20} color="warning" />
        <Text weight="semibold" color="warning" flex={1} maxScale={MAX_FOOTER_SCALE}>
          {text}
        </Text>
      </XStack>
      <ButtonRow>
        <Button
          isFlexible
          label={`Use ${question.convertedText}`}
          onPress={() => onAnswer(question.convertedForm)}
        />
        <Button
          isFlexible
          variant="secondary"
          label="Keep"
          accessibilityLabel={`Keep ${question.keptText}`}
          onPress={() => onAnswer(question.keptForm)}
        />
      </ButtonRow>
    </>
  );
}

/** Repeats the result or the first error, which the keyboard or large text may push out of view. */
function CompactStatus({ state }: { state: MeasurementFormState }): ReactElement {
  const { diameterUnit } = useSettings();
  const result = getCurrentResult(state);
  const errorMessage = state.errors[0]?.message;
  const emptyColor = errorMessage ? 'critical' : 'textMuted';
  return (
    <YStack testID="calculator-compact-result" flex={1}>
      {result && (
        <XStack gap={6} alignItems="center">
          <Text variant="title" isTabular flexShrink={1} maxScale={MAX_FOOTER_SCALE}>
            {formatValue(result.calculation.result, diameterUnit)}
          </Text>
          {result.cautions.length > 0 && <Icon icon={TriangleAlert} size={18} color="warning" />}
        </XStack>
      )}
      <Text
        variant="secondary"
        weight={result ? 'semibold' : 'regular'}
        color={result ? TONE_COLORS[result.band.tone].foreground : emptyColor}
        maxScale={MAX_FOOTER_SCALE}
      >
        {errorMessage ?? describeStatus(state)}
      </Text>
    </YStack>
  );
}

interface MeasurementFooterProps {
  state: MeasurementFormState;
  handling: ResultHandling;
}

export function MeasurementFooter({ state, handling }: MeasurementFooterProps): ReactElement {
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const { isStacked } = useLayoutScale();
  const hasStatus = isKeyboardVisible || isStacked;
  const question =
    state.evaluation?.status === 'unitUnconfirmed' ? state.evaluation.question : undefined;
  return (
    <>
      {question ? (
        <UnitQuestionView question={question} onAnswer={state.replaceForm} />
      ) : (
        <XStack gap={12} alignItems="center">
          {hasStatus && <CompactStatus state={state} />}
          <YStack flexGrow={hasStatus ? 0 : 1} flexShrink={1} maxWidth={hasStatus ? '42%' : '100%'}>
            {handling.renderAction(getCurrentResult(state)?.calculation)}
          </YStack>
        </XStack>
      )}
      <DoubleTapGuard lockKey={question ? 'question' : 'action'} />
    </>
  );
}
