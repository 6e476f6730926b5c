import * as v from 'valibot';
import { idSchema, textSchema } from './commonSchemas';

export const ultrasoundViewSchema = v.strictObject({
  id: idSchema,
  name: textSchema,
  /** Selects the probe that is drawn. */
  probeType: v.picklist(['phased', 'convex', 'linear']),
  /** Names every suitable probe. */
  probeLabel: textSchema,
  /** Selects where the probe is drawn on the body. */
  site: v.picklist([
    'left_sternal_edge',
    'cardiac_apex',
    'subxiphoid',
    'right_subxiphoid',
    'anterior_chest',
    'posterolateral_chest',
    'right_flank',
    'groin',
  ]),
  /** Direction of the probe marker: 12 is the patient's head, 3 the patient's left. */
  markerClockHour: v.pipe(v.number(), v.minValue(1), v.maxValue(12)),
  markerLabel: textSchema,
  technique: textSchema,
});

export type UltrasoundView = v.InferOutput<typeof ultrasoundViewSchema>;
