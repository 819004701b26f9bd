import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { MAX_PINNED_FONT_SCALE } from '@/constants/typography';

import { MaxFontScaleContext } from './Text';

/** A region that does not scroll. Its text grows less, so that it leaves room for the content. */
export function PinnedView(props: ViewProps): ReactElement {
  return (
    <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
      <View {...props} />
    </MaxFontScaleContext>
  );
}
