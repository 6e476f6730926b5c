import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, type ScrollView } from 'react-native';
import { Screen, useLayoutScale } from '../../../components';

/** Below this window height, in points at 100% text, pinned answers would hide the question. */
const MIN_PINNED_LAYOUT_HEIGHT = 700;

interface StepLayoutProps {
  /** Changes with the step, which scrolls back to the top. */
  stepKey: string;
  /** Pinned under the navigation bar. */
  header?: ReactNode;
  /** The progress, the question and the illustration. */
  children: ReactNode;
  answers: ReactNode;
  actions?: ReactNode;
}

/** Pins the answers in thumb reach. On a small phone or with large text, the whole step scrolls. */
export function StepLayout({
  stepKey,
  header,
  children,
  answers,
  actions,
}: StepLayoutProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const { height } = useWindowDimensions();
  const { scale, isStacked } = useLayoutScale();
  const areAnswersPinned = height / scale >= MIN_PINNED_LAYOUT_HEIGHT;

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
    </Screen>
  );
}
