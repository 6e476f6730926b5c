export const FORMULA_IDS = [
  'vti_change',
  'ivc_collapsibility',
  'ivc_distensibility',
  'stroke_volume',
  'cardiac_output',
  'body_surface_area',
  'cardiac_index',
  'average_e_ratio',
  'septal_e_ratio',
  'lateral_e_ratio',
  'tricuspid_gradient',
  'rv_systolic_pressure',
  'pleural_volume',
] as const;

interface Formula {
  /** The fields whose values `calculate` takes, in parameter order. */
  fieldIds: string[];
  calculate(...values: number[]): number;
  /** Display form of a formula that gives a main result. `{id}` is a field's value and unit. */
  expression?: string;
  /** Replaces `expression` when diameters are displayed in cm. */
  expressionInCm?: string;
}

function calculatePercentChange(reference: number, value: number): number {
  return ((value - reference) / reference) * 100;
}

function calculateStrokeVolumeMl(lvotDiameterMm: number, vtiCm: number): number {
  const radiusCm = lvotDiameterMm / 10 / 2;
  return Math.PI * radiusCm ** 2 * vtiCm;
}

function calculateCardiacOutput(lvotDiameterMm: number, vtiCm: number, heartRate: number): number {
  return (calculateStrokeVolumeMl(lvotDiameterMm, vtiCm) * heartRate) / 1000;
}

/** Mosteller's formula, in m². */
function calculateBodySurfaceArea(heightCm: number, weightKg: number): number {
  return Math.sqrt((heightCm * weightKg) / 3600);
}

/** Simplified Bernoulli equation. */
function calculateGradientMmHg(velocityMetersPerSecond: number): number {
  return 4 * velocityMetersPerSecond ** 2;
}

export const FORMULAS: Record<(typeof FORMULA_IDS)[number], Formula> = {
  vti_change: {
    fieldIds: ['baseline_vti', 'post_vti'],
    calculate: calculatePercentChange,
    expression: '({post_vti} − {baseline_vti}) ÷ {baseline_vti} × 100',
  },
  ivc_collapsibility: {
    fieldIds: ['max_diameter', 'min_diameter'],
    calculate: (maxMm, minMm) => ((maxMm - minMm) / maxMm) * 100,
    expression: '({max_diameter} − {min_diameter}) ÷ {max_diameter} × 100',
  },
  ivc_distensibility: {
    fieldIds: ['min_diameter', 'max_diameter'],
    calculate: calculatePercentChange,
    expression: '({max_diameter} − {min_diameter}) ÷ {min_diameter} × 100',
  },
  stroke_volume: { fieldIds: ['lvot_diameter', 'lvot_vti'], calculate: calculateStrokeVolumeMl },
  cardiac_output: {
    fieldIds: ['lvot_diameter', 'lvot_vti', 'heart_rate'],
    calculate: calculateCardiacOutput,
    expression: 'π × ({lvot_diameter} ÷ 2)² × {lvot_vti} × {heart_rate}',
  },
  body_surface_area: { fieldIds: ['height', 'weight'], calculate: calculateBodySurfaceArea },
  cardiac_index: {
    fieldIds: ['lvot_diameter', 'lvot_vti', 'heart_rate', 'height', 'weight'],
    calculate: (lvotDiameterMm, vtiCm, heartRate, heightCm, weightKg) =>
      calculateCardiacOutput(lvotDiameterMm, vtiCm, heartRate) /
      calculateBodySurfaceArea(heightCm, weightKg),
  },
  average_e_ratio: {
    fieldIds: ['e_velocity', 'septal_e_prime', 'lateral_e_prime'],
    calculate: (eVelocity, septal, lateral) => eVelocity / ((septal + lateral) / 2),
    expression: '{e_velocity} ÷ (({septal_e_prime} + {lateral_e_prime}) ÷ 2)',
  },
  septal_e_ratio: {
    fieldIds: ['e_velocity', 'septal_e_prime'],
    calculate: (eVelocity, septal) => eVelocity / septal,
    expression: '{e_velocity} ÷ {septal_e_prime}',
  },
  lateral_e_ratio: {
    fieldIds: ['e_velocity', 'lateral_e_prime'],
    calculate: (eVelocity, lateral) => eVelocity / lateral,
    expression: '{e_velocity} ÷ {lateral_e_prime}',
  },
  tricuspid_gradient: { fieldIds: ['tr_velocity'], calculate: calculateGradientMmHg },
  rv_systolic_pressure: {
    fieldIds: ['tr_velocity', 'right_atrial_pressure'],
    calculate: (velocity, atrialPressureMmHg) =>
      calculateGradientMmHg(velocity) + atrialPressureMmHg,
    expression: '4 × ({tr_velocity})² + {right_atrial_pressure}',
  },
  pleural_volume: {
    fieldIds: ['pleural_separation'],
    calculate: (separationMm) => 20 * separationMm,
    expression: '{pleural_separation} × 20 mL/mm',
    expressionInCm: '{pleural_separation} × 200 mL/cm',
  },
};
