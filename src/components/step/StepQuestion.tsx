import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components';
import { useServices } from '../../hooks/appState';

interface StepQuestionProps {
  title: string;
  prompt: string;
}

/** The heading of a step. It takes the screen reader's focus whenever the question changes. */
export function StepQuestion({ title, prompt }: StepQuestionProps): ReactElement {
  const { moveAccessibilityFocus } = useServices();
  const headingRef = useRef<View>(null);

  useEffect(() => {
    if (headingRef.current) moveAccessibilityFocus(headingRef.current);
  }, [moveAccessibilityFocus, title, prompt]);

  return (
    <View ref={headingRef} accessible role="heading">
      <Text variant="secondary" weight="semibold" color="accent">
        {title}
      </Text>
      <Text variant="title">{prompt}</Text>
    </View>
  );
}
