import type { ReactElement } from 'react';

export function ContactSheet(): ReactElement {
  return <></>;
}
