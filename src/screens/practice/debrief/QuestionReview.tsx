import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Icon, Text, useLayoutScale, XStack, YStack } from '../../../../components';
import { IllustrationThumbnail } from '../../../components/illustrations/IllustrationThumbnail';
import { getById } from '../../../services/content/getById';
import type { Question } from '../../../services/practice/listQuestions';

/** The padding of the screen and the card, the card's border, and the gap between two columns. */
const HORIZONTAL_SPACING = 78;
const MAX_THUMBNAIL_WIDTH = 240;

interface ReviewedAnswerProps {
  isExpected: boolean;
  caption: string;
  label: string;
  illustrationId?: string;
  isColumn: boolean;
}

function ReviewedAnswer({
  isExpected,
  caption,
  label,
  illustrationId,
  isColumn,
}: ReviewedAnswerProps): ReactElement {
  const windowWidth = useWindowDimensions().width;
  const width = Math.min(Math.floor((windowWidth - HORIZONTAL_SPACING) / 2), MAX_THUMBNAIL_WIDTH);
  const color = isExpected ? 'accent' : 'warning';
  return (
    <YStack accessible flex={isColumn ? 1 : undefined} gap={2}>
      <XStack gap={6} alignItems="center" paddingBottom={illustrationId ? 4 : 0}>
        <Icon icon={isExpected ? CircleCheck : CircleX} size={16} color={color} />
        <Text variant="secondary" weight="semibold" color={color} flexShrink={1}>
          {caption}
        </Text>
      </XStack>
      {illustrationId ? (
        <IllustrationThumbnail
          illustrationId={illustrationId}
          width={width}
          height={width * 0.75}
        />
      ) : null}
      <Text weight="medium">{label}</Text>
    </YStack>
  );
}

interface QuestionReviewProps {
  question: Question;
  chosenOptionId: string | undefined;
}

/** The expected answer, next to the chosen one when they differ, and the explanation. */
export function QuestionReview({ question, chosenOptionId }: QuestionReviewProps): ReactElement {
  const { isStacked } = useLayoutScale();
  const expected = getById(question.options, question.expectedOptionId);
  const chosen = question.options.find(({ id }) => id === chosenOptionId);
  const scanId = question.scan?.illustrationId;
  // One drawing can fit two answers when only a measurement separates them.
  const chosenScanId = chosen?.illustrationId === scanId ? undefined : chosen?.illustrationId;
  const isColumn = question.node !== undefined && !isStacked;
  const Stack = isColumn ? XStack : YStack;
  return (
    <YStack padding={16} gap={10}>
      <Text role="heading" variant="headline">
        {question.node ? question.prompt : question.title}
      </Text>
      <Stack gap={12}>
        <ReviewedAnswer
          isExpected
          caption={chosen === expected ? 'You chose correctly' : 'Correct'}
          label={expected.label}
          illustrationId={scanId}
          isColumn={isColumn}
        />
        {chosen && chosen !== expected && (
          <ReviewedAnswer
            isExpected={false}
            caption="You chose"
            label={chosen.label}
            illustrationId={chosenScanId}
            isColumn={isColumn}
          />
        )}
      </Stack>
      <Text variant="secondary" color="textMuted">
        {question.explanation}
      </Text>
    </YStack>
  );
}
