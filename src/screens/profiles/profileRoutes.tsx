import type { ReactElement } from 'react';

export type ProfileParamList = { Profile: { profileId: string; findingTags?: string[] } };

export function renderProfileRoutes(): ReactElement {
  return <></>;
}
