import type { ReactElement } from 'react';
import { XStack } from '@tamagui/stacks';
import { Chip } from './Chip';

interface ChipGroupProps {
  /** Names the group for screen readers. */
  label: string;
  options: readonly string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** A single choice among chips that wrap, so that none is out of view. */
export function ChipGroup({
  label,
  options,
  selectedIndex,
  onSelect,
}: ChipGroupProps): ReactElement {
  return (
    <XStack role="radiogroup" aria-label={label} flexWrap="wrap" columnGap={8}>
      {options.map((option, index) => (
        <Chip
          key={option}
          label={option}
          maxScale={1.3}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(index)}
        />
      ))}
    </XStack>
  );
}
