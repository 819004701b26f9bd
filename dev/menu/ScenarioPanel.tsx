import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { SIZES } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import type { DevServices } from '../createDevServices';
import { loadSampleData } from '../samples/loadSampleData';
import { BILLING_SCENARIOS, type BillingScenario } from '../standIns/fakeBilling';
import { FACE_SCENARIOS, getFaceScenario, setFaceScenario } from '../standIns/fakeFaceDetector';

interface ScenarioPanelProps {
  services: DevServices;
  onClose: () => void;
}

export function ScenarioPanel({ services, onClose }: ScenarioPanelProps): ReactElement {
  const styles = useStyles();
  const { billing, fileStorage } = services;
  const [billingScenario, setBillingScenario] = useState<BillingScenario>();
  const [selectedFaceScenario, setSelectedFaceScenario] = useState(getFaceScenario);
  useEffect(() => void billing.getScenario().then(setBillingScenario), [billing]);

  const commands = {
    'Load sample scans': () => loadSampleData(fileStorage),
    'Approve pending purchase': billing.approvePendingPurchase,
    'Expire subscription': billing.expireSubscription,
  };

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <Text variant="heading">Developer menu</Text>
      <ScenarioChips
        label="Store billing"
        scenarios={BILLING_SCENARIOS}
        value={billingScenario}
        onChange={(scenario) =>
          billing.setScenario(scenario).then(() => setBillingScenario(scenario))
        }
      />
      <ScenarioChips
        label="Face detector stand-in"
        scenarios={FACE_SCENARIOS}
        value={selectedFaceScenario}
        onChange={(scenario) => {
          setFaceScenario(scenario);
          setSelectedFaceScenario(scenario);
        }}
      />
      {Object.entries(commands).map(([label, runCommand]) => (
        <Button
          key={label}
          label={label}
          variant="secondary"
          onPress={() => runCommand().then(onClose)}
        />
      ))}
      <Button label="Close menu" onPress={onClose} />
    </ScrollView>
  );
}

interface ScenarioChipsProps<Scenario> {
  label: string;
  scenarios: readonly Scenario[];
  value: Scenario | undefined;
  onChange: (scenario: Scenario) => void;
}

function ScenarioChips<Scenario extends string>({
  label,
  scenarios,
  value,
  onChange,
}: ScenarioChipsProps<Scenario>): ReactElement {
  return (
    <Card>
      <Text variant="title">{label}</Text>
      <ChipGroup role="radiogroup" label={label}>
        {scenarios.map((scenario) => (
          <Chip
            key={scenario}
            role="radio"
            label={scenario}
            isSelected={scenario === value}
            onPress={() => onChange(scenario)}
          />
        ))}
      </ChipGroup>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { backgroundColor: colors.background },
  content: { gap: SIZES.blockGap, padding: SIZES.gutter, paddingVertical: 60 },
}));
