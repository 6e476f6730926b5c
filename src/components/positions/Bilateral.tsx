import type { ReactElement, ReactNode } from 'react';
import { G } from 'react-native-svg';

/** Draws `children` and their mirror image across the midline. */
export function Bilateral({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      {children}
      <G transform="scale(-1 1)">{children}</G>
    </>
  );
}
