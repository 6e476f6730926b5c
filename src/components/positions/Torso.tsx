import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { useColors } from '../../../components';
import * as paths from './anatomyPaths';
import { Bilateral } from './Bilateral';
import { Organs } from './Organs';
import type { OrganGroup } from './probeSites';

const OUTLINE_WIDTH = 1.6;

function OutlinedStroke({
  path,
  width,
  color,
}: {
  path: string;
  width: number;
  color: string;
}): ReactElement {
  const colors = useColors();
  return (
    <G fill="none" strokeLinecap="round">
      <Path d={path} stroke={colors.textMuted} strokeWidth={width + 2 * OUTLINE_WIDTH} />
      <Path d={path} stroke={color} strokeWidth={width} />
    </G>
  );
}

function Skeleton(): ReactElement {
  const colors = useColors();
  const boneStyle = { fill: colors.border, stroke: colors.textMuted, strokeWidth: OUTLINE_WIDTH };
  return (
    <G opacity={0.55}>
      <Bilateral>
        <OutlinedStroke path={paths.HALF_COSTAL_CARTILAGES} width={9} color={colors.surface} />
        <OutlinedStroke path={paths.HALF_RIBS} width={11} color={colors.border} />
        <Path d={paths.HALF_PELVIS} fillRule="evenodd" {...boneStyle} />
        <Path d={paths.HALF_FEMUR} {...boneStyle} />
      </Bilateral>
      <Path d={paths.STERNUM + paths.SACRUM} {...boneStyle} />
      <Bilateral>
        <OutlinedStroke path={paths.HALF_CLAVICLE} width={11} color={colors.border} />
      </Bilateral>
    </G>
  );
}

/** The body from the neck to the thighs, with its bony landmarks and one group of organs. */
export function Torso({ organGroup }: { organGroup: OrganGroup }): ReactElement {
  const colors = useColors();
  const organs = <Organs organGroup={organGroup} />;
  const isSuperficial = organGroup === 'femoralVessels';
  return (
    <>
      <Bilateral>
        {/* Each half overlaps the midline, so that antialiasing leaves no seam. */}
        <Path d={`${paths.HALF_BODY_OUTLINE}H-1V-130Z`} fill={colors.surface} />
      </Bilateral>
      <G fill="none" stroke={colors.textMuted} strokeLinecap="round">
        <Bilateral>
          <Path d={paths.HALF_BODY_OUTLINE} strokeOpacity={0.6} strokeWidth={2.4} />
          <Path d={paths.HALF_SURFACE_LINES} strokeOpacity={0.35} strokeWidth={2} />
        </Bilateral>
      </G>
      {!isSuperficial && organs}
      <Skeleton />
      {isSuperficial && organs}
    </>
  );
}
