import type { ReactElement } from 'react';
import { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { Card, FONT_FAMILIES, useColors } from '../../../components';
import { DrawingPanel } from './DrawingPanel';

const RAISE_DEGREES = 45;
const VIEW_BOX = { x: -190, y: -156, width: 380, height: 228 };
const DESCRIPTIONS = {
  semiRecumbent: `Drawing of a patient in bed with the trunk raised to ${RAISE_DEGREES} degrees and the legs flat.`,
  legsRaised: `Drawing of a patient in bed with the trunk flat and the legs raised to ${RAISE_DEGREES} degrees.`,
};

// A supine patient in side view with the head at the left. The origin is the bed's hinge, at the hip.
const HEAD =
  'M-102-12L-117-14C-123-10-130-8-137-9C-147-10-153-17-152-26C-151-35-145-40-137-40Q-134-40-132-39L-127-42.5Q-125.5-42.5-125-39.5L-118-39Q-113-39-113-34L-114-28L-102-28Z';
const HAIR =
  'M-124-11C-130-7-140-6-147-11C-157-18-157-33-147-39Q-143-41-141-39C-143-33-140-27-134-25C-134-19-129-16-124-16Z';
const GOWN_TRUNK =
  'M-94 0C-104 0-108-9-107-18C-107-28-100-33-88-36C-72-40-56-37-42-34C-30-32-20-33-11-32L2-10L0 0Z';
const GOWN_THIGH = 'M0 0L-2-10L11-32C22-32 32-31 44-29L42 0Z';
const SLEEVE = 'M-94-24Q-103-16-94-8L-70-6L-69-24Z';
const ARM =
  'M-70-21L-52-19C-42-21-32-24-22-25C-16-29-8-31-3-29C0-27-3-24-8-22L-20-18C-30-13-42-8-52-8L-70-9Z';
const LEGS =
  'M40-27C52-25 62-22 70-21.5C75-22 79-21 84-19C98-16 114-14 126-13C131-17 134-27 138-34C141-37 145-35 144-30L143-7Q142-1 136-1C130-1 128-4 122-4C108-3 96 0 84-1L70-3L40-1Z';
const PILLOW = 'M-158 0C-164-4-162-14-153-13C-140-9-128-9-118-11C-110-11-108-3-112 0Z';
const BED_FRAME = 'M-164 17H164M-84 17L-64 46M84 17L64 46M-116 46H116';
/** Under the raised leg section of the bed. The trunk section uses its mirror image. */
const ANGLE_WEDGE = 'M8 14H124A116 116 0 0 0 90-68Z';
const ANGLE_LABEL_X = 86;

/** One of the two bed positions of a passive leg raise. */
export function LegRaisePosition({
  position,
}: {
  position: keyof typeof DESCRIPTIONS;
}): ReactElement {
  const colors = useColors();
  const isTrunkRaised = position === 'semiRecumbent';
  const trunkTransform = `rotate(${isTrunkRaised ? RAISE_DEGREES : 0})`;
  const legTransform = `rotate(${isTrunkRaised ? 0 : -RAISE_DEGREES})`;
  const wedgeDirection = isTrunkRaised ? -1 : 1;
  const skinStyle = { fill: colors.surfaceSelected, stroke: colors.textMuted, strokeWidth: 1.2 };

  return (
    <Card>
      <DrawingPanel description={DESCRIPTIONS[position]} viewBox={VIEW_BOX}>
        <Path
          d={ANGLE_WEDGE}
          transform={`scale(${wedgeDirection} 1)`}
          fill={colors.accent}
          fillOpacity={0.1}
        />
        <Text
          x={wedgeDirection * ANGLE_LABEL_X}
          y={-10}
          textAnchor="middle"
          fontFamily={FONT_FAMILIES.semibold}
          fontSize={20}
          fill={colors.accent}
        >
          {`${RAISE_DEGREES}°`}
        </Text>
        <G opacity={0.55} stroke={colors.textMuted} strokeLinecap="round">
          <G fill={colors.border} strokeWidth={1.2}>
            <Rect x={-4} width={168} height={13} rx={6} transform={legTransform} />
            <Rect x={-166} width={170} height={13} rx={6} transform={trunkTransform} />
          </G>
          <Path d={BED_FRAME} strokeWidth={4} />
          <Circle cx={-108} cy={55} r={5} fill="none" strokeWidth={3} />
          <Circle cx={108} cy={55} r={5} fill="none" strokeWidth={3} />
        </G>
        <G transform={legTransform} strokeLinejoin="round">
          <Path d={LEGS} {...skinStyle} />
          <Path d={GOWN_THIGH} fill={colors.accent} />
        </G>
        <G transform={trunkTransform} strokeLinejoin="round">
          <Path d={PILLOW} {...skinStyle} strokeOpacity={0.55} />
          <Path d={HEAD} {...skinStyle} />
          <Path d={HAIR} fill={colors.textMuted} />
          <Path d={GOWN_TRUNK} fill={colors.accent} />
          <Path d={ARM} {...skinStyle} />
          <Path d={SLEEVE} fill={colors.onAccent} fillOpacity={0.22} />
        </G>
      </DrawingPanel>
    </Card>
  );
}
