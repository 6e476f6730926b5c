import type { ReactElement } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { useColors } from '../../../components';
import type { UltrasoundView } from '../../services/content/schemas/ultrasoundViewSchema';
import { PROBE_SITES } from './probeSites';

interface ProbeShape {
  housing: string;
  face: string;
  beam: string;
  markerX: number;
}

const HANDLE = 'C13 52 16 66 14 84Q13 96 6 98H-6Q-13 96-14 84C-16 66-13 52';

/** The face is centered on the origin, the marker is on +x and the handle on +y. */
const PROBE_SHAPES: Record<UltrasoundView['probeType'], ProbeShape> = {
  phased: {
    housing: `M-18 4H18C22 18 19 30 16 42${HANDLE}-16 42C-19 30-22 18-18 4Z`,
    face: 'M-14 2H14',
    beam: 'M-8 0L-72-104Q0-150 72-104L8 0Z',
    markerX: 19,
  },
  convex: {
    housing: `M-32 10Q0-4 32 10C34 26 20 28 16 44${HANDLE}-16 44C-20 28-34 26-32 10Z`,
    face: 'M-28 7Q0-6 28 7',
    beam: 'M-28 6L-76-104Q0-140 76-104L28 6Z',
    markerX: 29,
  },
  linear: {
    housing: `M-28 4H28V18C28 30 19 30 16 44${HANDLE}-16 44C-19 30-28 30-28 18Z`,
    face: 'M-24 2H24',
    beam: 'M-24 0V-60H24V0Z',
    markerX: 28,
  },
};

const CABLE = 'M0 96V108C0 124 10 128 12 144';
const MARKER_Y = 16;
const DEGREES_PER_CLOCK_HOUR = 30;
/** Unrotated, the marker points at 3 o'clock. */
const UNROTATED_CLOCK_HOUR = 3;

/** The probe at the site of `view`, with an arrow in the direction of its marker. */
export function Probe({ view }: { view: UltrasoundView }): ReactElement {
  const colors = useColors();
  const site = PROBE_SITES[view.site];
  const shape = PROBE_SHAPES[view.probeType];
  const rotationDegrees = (view.markerClockHour - UNROTATED_CLOCK_HOUR) * DEGREES_PER_CLOCK_HOUR;
  const orientation = `rotate(${rotationDegrees}) scale(1 ${site.isMirrored ? -1 : 1})`;
  const transform = `translate(${site.x} ${site.y}) ${orientation}`;
  const arrow = `M${shape.markerX + 16} ${MARKER_Y}h28m-10-10l10 10l-10 10`;

  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Defs>
        <LinearGradient id="beam" x1={0} y1={1} x2={0} y2={0}>
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.6} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0.04} />
        </LinearGradient>
      </Defs>
      {site.isBilateral && (
        <Circle
          cx={-site.x}
          cy={site.y}
          r={20}
          fill="none"
          stroke={colors.accent}
          strokeWidth={3}
          strokeDasharray="5 7.5"
        />
      )}
      <G transform={transform}>
        {site.isBeamInPlane ? (
          <Path d={shape.beam} fill="url(#beam)" />
        ) : (
          <Circle r={shape.markerX + 10} fill={colors.accent} fillOpacity={0.3} />
        )}
        <Path d={CABLE} fill="none" stroke={colors.text} strokeWidth={5} />
        <Path d={shape.housing} fill={colors.text} stroke={colors.surface} strokeWidth={2.5} />
        <Path d="M0 50V80" stroke={colors.textMuted} strokeWidth={5} />
        <Path d={shape.face} fill="none" stroke={colors.accent} strokeWidth={7} />
        <Path d={arrow} fill="none" stroke={colors.surface} strokeWidth={10} />
        <Path d={arrow} fill="none" stroke={colors.warning} strokeWidth={5} />
        <Circle
          cx={shape.markerX}
          cy={MARKER_Y}
          r={8}
          fill={colors.scanCaliper}
          stroke={colors.warning}
          strokeWidth={2.5}
        />
      </G>
    </G>
  );
}
