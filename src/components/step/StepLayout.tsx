import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { Screen, useLayoutScale } from '../../../components';
import { useAreAnswersPinned } from './useAreAnswersPinned';

interface StepLayoutProps {
  /** The step scrolls back to the top when this changes. */
  stepKey: string;
  /** Pinned under the navigation bar. */
  header?: ReactNode;
  /** The progress, the question and anything that the user needs to answer it. */
  children: ReactNode;
  /** Follows the answers when the whole step scrolls, so that it does not push them out of view. */
  illustration?: ReactNode;
  answers: ReactNode;
  actions?: ReactNode;
}

/** Pins the answers in thumb reach. On a small phone or with large text, the whole step scrolls. */
export function StepLayout({
  stepKey,
  header,
  children,
  illustration,
  answers,
  actions,
}: StepLayoutProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const { isStacked } = useLayoutScale();
  const areAnswersPinned = useAreAnswersPinned();

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [stepKey]);

  const footer = areAnswersPinned ? (
    <>
      {answers}
      {actions}
    </>
  ) : (
    !isStacked && actions
  );
  return (
    <Screen
      scrollRef={scrollRef}
      header={header}
      footer={footer}
      hasFooterDivider={!areAnswersPinned}
    >
      {children}
      {!areAnswersPinned && answers}
      {!areAnswersPinned && isStacked && actions}
      {illustration}
    </Screen>
  );
}
