/** The finding tags that each answer states, by node id and option id. Other answers state none. */
export const EXPECTED_TAGS: Record<string, Record<string, string[]>> = {
  ivc: { collapsing: ['ivc_collapsing'], plethoric: ['ivc_plethoric'] },
  lvot_vti: { low: ['vti_low'], preserved: ['vti_preserved'] },
  leg_raise: { responsive: ['fluid_responsive'], unresponsive: ['fluid_unresponsive'] },
  free_fluid: { present: ['hemorrhage_suspected'], absent: ['no_hemorrhage'] },
  left_ventricle: {
    underfilled: ['lv_underfilled'],
    preserved: ['lv_preserved'],
    reduced: ['lv_reduced'],
  },
  valves: { present: ['valve_or_mechanical_lesion'], absent: ['no_valve_or_mechanical_lesion'] },
  right_ventricle: { abnormal: ['rv_abnormal'], normal: ['rv_normal'] },
  pericardium: {
    collapse: ['pericardial_effusion', 'chamber_collapse'],
    effusion: ['pericardial_effusion'],
    none: ['no_pericardial_effusion'],
  },
  lung_sliding: {
    present: ['sliding_present'],
    b_lines: ['b_lines_diffuse'],
    absent: ['sliding_absent'],
  },
  absent_sliding: {
    lung_point: ['lung_point'],
    lung_pulse: ['lung_pulse'],
    abnormal_lung: ['abnormal_lung_without_sliding'],
    no_motion: ['no_pleural_motion'],
  },
  lvot: { obstructed: ['lvot_obstruction'], clear: ['no_lvot_obstruction'] },
  vasodilation: { suspected: ['vasodilation_suspected'] },
  pleural_fluid: {
    none: ['no_pleural_effusion'],
    large: ['pleural_effusion_large'],
    complex: ['pleural_effusion_complex'],
  },
  lung_pattern: {
    a_lines: ['a_lines'],
    focal: ['b_lines_focal'],
    diffuse: ['b_lines_diffuse'],
    patchy: ['b_lines_patchy'],
  },
  pleural_line: { smooth: ['pleura_smooth'], irregular: ['pleura_irregular'] },
  consolidation: { present: ['consolidation'], absent: ['no_consolidation'] },
  consolidation_type: {
    dynamic: ['dynamic_bronchogram'],
    static: ['static_bronchogram'],
    floating: ['lung_compressed'],
  },
  left_heart: {
    abnormal: ['left_heart_abnormal'],
    valve_lesion: ['left_heart_abnormal', 'valve_or_mechanical_lesion'],
    normal: ['left_heart_normal'],
  },
  leg_veins: { thrombosed: ['dvt'], compressible: ['no_dvt'] },
};
