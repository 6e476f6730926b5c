import type { PracticeCase } from '../../services/content/schemas/practiceCaseSchema';

export const DIFFICULTY_LABELS: Record<PracticeCase['difficulty'], string> = {
  basic: 'Basic',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};
