import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { ContentArticle } from '@/types/content';

import { SkinMarkStrip } from './SkinMarkStrip';

export function AppearanceCard({ article }: { article: ContentArticle }): ReactElement {
  const { code } = article;
  return (
    <Card>
      <SkinMarkStrip marks={{ light: code, medium: code, dark: code }} />
      <Text>{article.appearance}</Text>
      <Text variant="label" color="textTertiary">
        On dark skin
      </Text>
      <Text>{article.darkSkinAppearance}</Text>
    </Card>
  );
}
