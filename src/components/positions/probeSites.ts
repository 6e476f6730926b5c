import type { UltrasoundView } from '../../services/content/schemas/ultrasoundViewSchema';

export type OrganGroup = 'heart' | 'venaCava' | 'lungs' | 'liverAndKidney' | 'femoralVessels';

/** Coordinates are those of anatomyPaths.ts. */
interface ProbeSite {
  /** Completes "Drawing of the probe …" for screen readers. */
  description: string;
  x: number;
  y: number;
  /** Center of the visible part of the body. */
  centerX: number;
  centerY: number;
  organGroup: OrganGroup;
  /** The beam runs across the drawing. Otherwise it points into it, and is not drawn. */
  isBeamInPlane?: boolean;
  /** The handle lies counterclockwise from the marker instead of clockwise. */
  isMirrored?: boolean;
  /** The scan is repeated on the other side of the body. */
  isBilateral?: boolean;
}

export const PROBE_SITES: Record<UltrasoundView['site'], ProbeSite> = {
  left_sternal_edge: {
    description: 'at the left edge of the sternum',
    x: 38,
    y: 100,
    centerX: 0,
    centerY: 118,
    organGroup: 'heart',
  },
  cardiac_apex: {
    description: 'over the apex of the heart',
    x: 96,
    y: 164,
    centerX: 0,
    centerY: 118,
    organGroup: 'heart',
    isBeamInPlane: true,
  },
  subxiphoid: {
    description: 'below the xiphoid',
    x: 0,
    y: 208,
    centerX: 0,
    centerY: 164,
    organGroup: 'heart',
    isBeamInPlane: true,
  },
  right_subxiphoid: {
    description: 'below the xiphoid, just right of the midline',
    x: -18,
    y: 222,
    centerX: 0,
    centerY: 150,
    organGroup: 'venaCava',
  },
  anterior_chest: {
    description: 'on the upper front of the chest',
    x: -88,
    y: 78,
    centerX: 0,
    centerY: 118,
    organGroup: 'lungs',
    isMirrored: true,
    isBilateral: true,
  },
  posterolateral_chest: {
    description: 'on the side of the chest, above the diaphragm',
    x: -166,
    y: 186,
    centerX: -44,
    centerY: 140,
    organGroup: 'lungs',
    isBeamInPlane: true,
    isMirrored: true,
    isBilateral: true,
  },
  right_flank: {
    description: 'on the right flank, over the lowest ribs',
    x: -160,
    y: 256,
    centerX: -44,
    centerY: 164,
    organGroup: 'liverAndKidney',
    isBeamInPlane: true,
    isMirrored: true,
  },
  groin: {
    description: 'across the groin',
    x: -60,
    y: 510,
    centerX: 0,
    centerY: 500,
    organGroup: 'femoralVessels',
    isBilateral: true,
  },
};
