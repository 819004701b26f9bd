import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';

export function SourceCredit({ sources }: { sources: readonly string[] }): ReactElement {
  return (
    <Text variant="caption" color="textTertiary">
      Based on guidance from: {sources.join('; ')}.
    </Text>
  );
}
