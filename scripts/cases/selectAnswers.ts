import type { AlgorithmId } from '../../src/services/content/schemas/algorithmSchema';
import type { CaseFindings } from './caseSchema';

/** `undefined` when the findings do not answer the step. */
type OptionId = string | undefined;

/**
 * Returns the option id that a clinician holding `findings` would choose, by node id. An answer
 * that combines several signs is negative when one of them is stated absent and none is present.
 */
export function selectAnswers(
  algorithmId: AlgorithmId,
  findings: CaseFindings,
): Record<string, OptionId> {
  const sharedAnswers = {
    right_ventricle: selectRightVentricle(findings),
    pericardium: selectPericardium(findings),
  };
  if (algorithmId === 'shock') {
    return {
      ...sharedAnswers,
      ivc: selectIvc(findings),
      lvot_vti: findings.lvotVti && { low: 'low', normal_or_high: 'preserved' }[findings.lvotVti],
      leg_raise: selectByFlag(findings.fluidResponsive, 'responsive', 'unresponsive'),
      free_fluid: selectByFlag(findings.freeFluidOrAneurysm, 'present', 'absent'),
      left_ventricle: selectLeftVentricle(findings),
      valves: selectByFlag(findings.severeValveOrMechanicalLesion, 'present', 'absent'),
      lung_sliding: selectShockLungs(findings),
      absent_sliding: selectAbsentSliding(findings, 'lung_pulse'),
      lvot: selectByFlag(findings.lvotObstructionSigns, 'obstructed', 'clear'),
    };
  }
  return {
    ...sharedAnswers,
    lung_sliding: selectSliding(findings),
    absent_sliding: selectAbsentSliding(findings, 'abnormal_lung'),
    pleural_fluid: selectPleuralFluid(findings),
    lung_pattern: findings.bLines && LUNG_PATTERN_OPTION_IDS[findings.bLines],
    pleural_line: findings.pleuralLine,
    consolidation: selectConsolidation(findings),
    consolidation_type: selectConsolidationType(findings),
    left_heart: selectLeftHeart(findings),
    leg_veins: selectByFlag(findings.dvt, 'thrombosed', 'compressible'),
  };
}

const LUNG_PATTERN_OPTION_IDS = {
  none: 'a_lines',
  focal: 'focal',
  diffuse_bilateral: 'diffuse',
  patchy_bilateral: 'patchy',
};

function selectByFlag(flag: boolean | undefined, trueId: string, falseId: string): OptionId {
  if (flag === undefined) return undefined;
  return flag ? trueId : falseId;
}

function selectIvc({ ivc, ventilation }: CaseFindings): OptionId {
  if (ivc === 'small_collapsing') return 'collapsing';
  return ivc === 'plethoric' && ventilation === 'mechanical' ? 'intermediate' : ivc;
}

function selectLeftVentricle({ lvFunction, lvCavity }: CaseFindings): OptionId {
  if (lvFunction === 'reduced') return 'reduced';
  if (lvCavity === 'small' || (lvFunction === 'hyperdynamic' && !lvCavity)) return 'underfilled';
  return lvFunction && 'preserved';
}

function selectLeftHeart(findings: CaseFindings): OptionId {
  const { lvFunction, fillingPressureRaised, severeValveOrMechanicalLesion } = findings;
  if (severeValveOrMechanicalLesion) return 'valve_lesion';
  if (lvFunction === 'reduced' || fillingPressureRaised) return 'abnormal';
  return lvFunction || fillingPressureRaised === false ? 'normal' : undefined;
}

function selectRightVentricle(findings: CaseFindings): OptionId {
  const signs = [findings.rvDilated, findings.rvDysfunction, findings.septalFlattening];
  if (signs.includes(true)) return 'abnormal';
  return signs.includes(false) ? 'normal' : undefined;
}

function selectPericardium({ pericardialEffusion, chamberCollapse }: CaseFindings): OptionId {
  if (chamberCollapse) return 'collapse';
  if (pericardialEffusion === 'none' || pericardialEffusion === 'small') return 'none';
  return pericardialEffusion && 'effusion';
}

function selectSliding({ lungSliding, lungPoint, lungPulse }: CaseFindings): OptionId {
  if (lungPoint) return 'absent';
  return lungSliding ?? (lungPulse ? 'absent' : undefined);
}

function selectShockLungs(findings: CaseFindings): OptionId {
  const sliding = selectSliding(findings);
  const { bLines } = findings;
  const hasBilateralBLines = bLines === 'diffuse_bilateral' || bLines === 'patchy_bilateral';
  return hasBilateralBLines && sliding !== 'absent' ? 'b_lines' : sliding;
}

/** `abnormalLungId` is the option that covers B-lines or consolidation under a still pleura. */
function selectAbsentSliding(findings: CaseFindings, abnormalLungId: string): OptionId {
  const { lungPoint, lungPulse, bLines } = findings;
  if (lungPoint) return 'lung_point';
  if (bLines && bLines !== 'none') return abnormalLungId;
  if (lungPulse) return 'lung_pulse';
  if (selectConsolidation(findings) === 'present') return abnormalLungId;
  return lungPoint === false || lungPulse === false || bLines === 'none' ? 'no_motion' : undefined;
}

function selectPleuralFluid({ pleuralEffusion, effusionComplex }: CaseFindings): OptionId {
  if (effusionComplex) return 'complex';
  return pleuralEffusion === 'moderate_or_large' ? 'large' : pleuralEffusion;
}

function selectConsolidation({ consolidation, airBronchogram, shredSign }: CaseFindings): OptionId {
  if (shredSign || (airBronchogram && airBronchogram !== 'absent')) return 'present';
  return consolidation && (consolidation === 'none' ? 'absent' : 'present');
}

function selectConsolidationType(findings: CaseFindings): OptionId {
  const { consolidation, airBronchogram, shredSign } = findings;
  if (shredSign || airBronchogram === 'dynamic') return 'dynamic';
  // A small subpleural patch has no bronchogram whatever its cause.
  const isAirlessLobe = airBronchogram === 'absent' && consolidation === 'lobar';
  return airBronchogram === 'static' || isAirlessLobe ? 'static' : undefined;
}
