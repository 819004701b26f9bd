import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import type { ContentArticle } from '@/types/content';

import { CulpritImage } from '../culprits/CulpritImage';

export function ArticleHero({ article }: { article: ContentArticle }): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <Card accent="teal">
      <Row>
        <Column gap={6} isFlexible>
          <Text variant="label" color="brand">
            {article.category}
          </Text>
          <Text role="heading" variant={isCompact ? 'heading' : 'display'}>
            {article.title}
          </Text>
        </Column>
        <CulpritImage culpritCode={article.code} size={isCompact ? 96 : 128} isRound />
      </Row>
      <Text color="textSecondary">{article.summary}</Text>
    </Card>
  );
}
