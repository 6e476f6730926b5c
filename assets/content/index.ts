import algorithms from './algorithms.json';
import calculators from './calculators.json';
import conflicts from './conflicts.json';
import findings from './findings.json';
import glossary from './glossary.json';
import illustrations from './illustrations.json';
import manifest from './manifest.json';
import normalValues from './normalValues.json';
import practiceCases from './practiceCases.json';
import profileComparisons from './profileComparisons.json';
import profiles from './profiles.json';
import sources from './sources.json';
import spellingVariants from './spellingVariants.json';
import tamponadeCriteria from './tamponadeCriteria.json';
import ultrasoundViews from './ultrasoundViews.json';

/** The bundled content package. `loadContent` validates it and gives it a type. */
export const rawContent: Record<string, unknown> = {
  algorithms,
  calculators,
  conflicts,
  findings,
  glossary,
  illustrations,
  manifest,
  normalValues,
  practiceCases,
  profileComparisons,
  profiles,
  sources,
  spellingVariants,
  tamponadeCriteria,
  ultrasoundViews,
};
