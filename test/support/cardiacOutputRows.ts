/** The start of each row of the cardiac output table: its parameter, range and unit. */
export const CARDIAC_OUTPUT_ROWS = [
  /^LVOT VTI18–22 cm/,
  /^LVOT diameter18–22 mm/,
  /^Stroke volume60–100 mL/,
  /^Stroke volume index33–47 mL\/m²/,
  /^Cardiac output4–8 L\/min/,
  /^Cardiac index2\.5–4\.0 L\/min\/m²/,
];
