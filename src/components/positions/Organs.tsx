import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { useColors } from '../../../components';
import * as paths from './anatomyPaths';
import { Bilateral } from './Bilateral';
import type { OrganGroup } from './probeSites';

/** The organs that a view examines. */
export function Organs({ organGroup }: { organGroup: OrganGroup }): ReactElement {
  const colors = useColors();
  const organStyle = {
    fill: colors.accent,
    fillOpacity: 0.24,
    stroke: colors.accent,
    strokeOpacity: 0.8,
    strokeWidth: 2,
  };
  const heart = (
    <>
      <Path d={paths.HEART} {...organStyle} />
      <Path d={paths.HEART_GROOVES} {...organStyle} fill="none" />
    </>
  );

  switch (organGroup) {
    case 'heart':
      return heart;
    case 'venaCava':
      return (
        <>
          {heart}
          <Path d={paths.INFERIOR_VENA_CAVA} {...organStyle} fillOpacity={0.45} />
        </>
      );
    case 'lungs':
      return (
        <Bilateral>
          <Path d={paths.HALF_LUNG} {...organStyle} />
        </Bilateral>
      );
    case 'liverAndKidney':
      return <Path d={paths.LIVER + paths.RIGHT_KIDNEY} {...organStyle} />;
    case 'femoralVessels':
      return (
        <G fill="none">
          <Bilateral>
            <Path
              d={paths.HALF_FEMORAL_ARTERY}
              stroke={colors.textMuted}
              strokeOpacity={0.45}
              strokeWidth={9}
            />
            <Path
              d={paths.HALF_FEMORAL_VEIN}
              stroke={colors.accent}
              strokeOpacity={0.7}
              strokeWidth={12}
            />
          </Bilateral>
        </G>
      );
  }
}
