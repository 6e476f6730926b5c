import { getById } from '../content/getById';
import type { MeasurementCalculator, Method } from '../content/schemas/calculatorSchema';
import { classifyResult, listBandLimits, type Values } from './classifyResult';
import { formatThreshold, listValueDefinitions } from './describeConditions';
import type { DiameterUnit } from './quantity';

/** Positions run from 0 to 1 along the track. */
export interface Gauge {
  /** Names the value on the track when it is not the result. */
  label: string | undefined;
  segments: { start: number; end: number; isActive: boolean }[];
  ticks: { position: number; text: string }[];
  markerPosition: number | undefined;
}

/** Splits the track of `method` at its thresholds. Without `values`, no segment is active. */
export function buildGauge(
  calculator: MeasurementCalculator,
  method: Method,
  values: Values | undefined,
  diameterUnit: DiameterUnit,
): Gauge | undefined {
  if (!method.gauge) return undefined;
  const { valueId, min, max } = method.gauge;
  const definition = getById(listValueDefinitions(calculator), valueId);
  // Ticks are too close for a unit longer than "%". The result or the label carries it.
  const tickDefinition = { ...definition, unit: definition.unit === '%' ? '%' : '' };
  const limits = listBandLimits(method.bands, valueId);
  const value = values?.[valueId];

  function getPosition(trackValue: number): number {
    return Math.min(1, Math.max(0, (trackValue - min) / (max - min)));
  }

  function isInCurrentBand(trackValue: number): boolean {
    if (!values) return false;
    const band = classifyResult(method.bands, { ...values, [valueId]: trackValue });
    return band === classifyResult(method.bands, values);
  }

  return {
    label: valueId === method.result.id ? undefined : `${definition.label}, ${definition.unit}`,
    segments: [min, ...limits].map((start, index) => {
      const end = limits[index] ?? max;
      const isActive = isInCurrentBand((start + end) / 2);
      return { start: getPosition(start), end: getPosition(end), isActive };
    }),
    ticks: limits.map((limit) => ({
      position: getPosition(limit),
      text: formatThreshold(tickDefinition, limit, diameterUnit),
    })),
    markerPosition: value === undefined ? undefined : getPosition(value),
  };
}
