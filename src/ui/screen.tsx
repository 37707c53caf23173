import type { ReactElement } from 'react';

import { ScreenFrame, type ScreenProps } from './screen-frame';
import { TamaguiScope } from './tamagui-scope';

/** A `ScreenFrame` that can hold cards. */
export function Screen(props: ScreenProps): ReactElement {
  return (
    <TamaguiScope>
      <ScreenFrame {...props} />
    </TamaguiScope>
  );
}
