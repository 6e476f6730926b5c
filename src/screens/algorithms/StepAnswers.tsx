import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { Icon, YStack } from '../../../components';
import { IllustrationThumbnail } from '../../components/illustrations/IllustrationThumbnail';
import { AnswerButton, type AnswerMark } from '../../components/step/AnswerButton';
import type { Step } from '../../services/algorithm/listSteps';
import type { StepOption } from '../../services/content/schemas/algorithmSchema';

const THUMBNAIL_SIZE = { width: 64, height: 48 };
const SELECTED_MARK: AnswerMark = { tone: 'accent', icon: CircleCheck, label: 'selected' };

function AnswerThumbnail({ option }: { option: StepOption }): ReactElement {
  if (option.illustrationId)
    return <IllustrationThumbnail illustrationId={option.illustrationId} {...THUMBNAIL_SIZE} />;
  return (
    <YStack
      {...THUMBNAIL_SIZE}
      borderRadius={10}
      backgroundColor="$surfaceMuted"
      alignItems="center"
      justifyContent="center"
    >
      <Icon icon={EyeOff} size={20} />
    </YStack>
  );
}

interface StepAnswersProps {
  step: Step;
  isDisabled: boolean;
  onSelect: (optionId: string) => void;
}

export function StepAnswers({ step, isDisabled, onSelect }: StepAnswersProps): ReactElement {
  const hasThumbnails = step.node.options.some(({ illustrationId }) => illustrationId);
  return (
    <>
      {step.node.options.map((option) => (
        <AnswerButton
          key={option.id}
          label={option.label}
          description={option.description}
          thumbnail={hasThumbnails && <AnswerThumbnail option={option} />}
          mark={option === step.option ? SELECTED_MARK : undefined}
          isDisabled={isDisabled}
          onPress={() => onSelect(option.id)}
        />
      ))}
    </>
  );
}
