import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { LEGAL_DOCUMENTS } from '@/content/legalDocuments';

import { NotFoundScreen } from '../shell/NotFoundScreen';

const DOCUMENTS_BY_ID = new Map(Object.entries(LEGAL_DOCUMENTS));

export function LegalScreen(): ReactElement {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  const legalDocument = DOCUMENTS_BY_ID.get(documentId);
  if (!legalDocument) return <NotFoundScreen />;

  return (
    <Screen header={<StackHeader title={legalDocument.title} />}>
      <Card accent="teal">
        <Text variant="label" color="teal">
          In short
        </Text>
        <Text variant="lead" weight="semibold">
          {legalDocument.summary}
        </Text>
      </Card>
      {legalDocument.sections.map(({ heading, body }) => (
        <Card key={heading}>
          <Text role="heading" variant="title">
            {heading}
          </Text>
          <Text color="textSecondary">{body}</Text>
        </Card>
      ))}
    </Screen>
  );
}
