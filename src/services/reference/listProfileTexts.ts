import type { Profile } from '../content/schemas/profileSchema';

/** Returns the texts of `profile` in which to look for glossary terms, findings first. */
export function listProfileTexts(profile: Profile): string[] {
  return [
    ...profile.keyFindings,
    profile.description,
    ...profile.pitfalls,
    ...profile.management.map((item) => item.text),
    ...profile.contraindications,
  ];
}
