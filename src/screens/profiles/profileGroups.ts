import type { Profile } from '../../services/content/schemas/profileSchema';

export const GROUP_NAMES: Record<Profile['group'], string> = {
  shock: 'Shock',
  respiratory: 'Respiratory',
};
