import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, memo, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, FadeIn, Icon, SCREEN_PADDING } from '../../../components';
import type { Step } from '../../services/algorithm/listSteps';
import type { StepNode, StepOption } from '../../services/content/schemas/algorithmSchema';

interface BreadcrumbItemProps {
  node: StepNode;
  option: StepOption;
  isCurrent: boolean;
  onSelectStep: (nodeId: string) => void;
}

const BreadcrumbItem = memo(function BreadcrumbItem({
  node,
  option,
  isCurrent,
  onSelectStep,
}: BreadcrumbItemProps): ReactElement {
  return (
    <FadeIn>
      <Chip
        label={option.summary}
        accessibilityLabel={`Go to ${node.title}: ${option.summary}`}
        tone={isCurrent ? 'accent' : 'neutral'}
        maxScale={1.3}
        onPress={() => onSelectStep(node.id)}
      />
    </FadeIn>
  );
});

interface BreadcrumbProps {
  steps: readonly Step[];
  currentNodeId: string;
  onSelectStep: (nodeId: string) => void;
}

/** The answers so far, in step order, scrolled to the end. */
export function Breadcrumb({
  steps,
  currentNodeId,
  onSelectStep,
}: BreadcrumbProps): ReactElement | null {
  const scrollRef = useRef<ScrollView>(null);
  const items = steps.flatMap(({ node, option }) => (option ? [{ node, option }] : []));
  if (items.length === 0) return null;
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd()}
      style={styles.frame}
      contentContainerStyle={styles.content}
    >
      {items.map(({ node, option }, itemIndex) => (
        <Fragment key={node.id}>
          {itemIndex > 0 && <Icon icon={ChevronRight} size={14} />}
          <BreadcrumbItem
            node={node}
            option={option}
            isCurrent={node.id === currentNodeId}
            onSelectStep={onSelectStep}
          />
        </Fragment>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, marginHorizontal: -SCREEN_PADDING, marginTop: -4 },
  content: { alignItems: 'center', gap: 2, paddingHorizontal: SCREEN_PADDING },
});
