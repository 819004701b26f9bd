import { useRouter } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { Column, Row } from '@/components/ui/Layout';
import { FixedScreen } from '@/components/ui/Screen';
import { SelectionRow } from '@/components/ui/SelectionRow';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { SIZES } from '@/constants/layout';
import { EMERGENCY_REGIONS } from '@/content/emergencyRegions';
import { formatRegion } from '@/content/regionLookup';
import { searchRegions } from '@/domain/region';
import { useAction } from '@/hooks/useAction';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useGoBack } from '@/hooks/useGoBack';
import { useSetting } from '@/hooks/useSetting';
import { saveRegion, settingsStore } from '@/stores/settingsStore';
import type { EmergencyRegion } from '@/types/content';

export function RegionScreen(): ReactElement {
  const router = useRouter();
  const goBack = useGoBack();
  const marginBottom = useBottomPadding();
  const currentCode = useSetting('region');
  const [query, setQuery] = useState('');

  const selectRegion = useAction(async (region: EmergencyRegion) => {
    await saveRegion(region);
    if (settingsStore.getValue().isEmergencyNumberConfirmed) goBack();
    else router.replace('/settings/emergency-number');
  });

  const header = (
    <>
      <StackHeader title="Country" subtitle={`Now: ${formatRegion(currentCode)}`} />
      <TextField
        label="Search"
        placeholder="Where are you?"
        autoCorrect={false}
        returnKeyType="search"
        clearButtonMode="while-editing"
        value={query}
        onChangeText={setQuery}
      />
    </>
  );

  return (
    <FixedScreen header={header}>
      <Card style={[styles.card, { marginBottom }]}>
        <FlatList
          data={searchRegions(EMERGENCY_REGIONS, query)}
          keyExtractor={({ code }) => code}
          keyboardShouldPersistTaps="handled"
          initialNumToRender={16}
          contentContainerStyle={styles.list}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <EmptyState
              icon={Search}
              title="No country **found**"
              message="Try its English name, or fewer letters."
            />
          }
          renderItem={({ item: region }) => (
            <SelectionRow
              role="radio"
              label={`${region.name}, ${region.emergencyNumber}`}
              isSelected={region.code === currentCode}
              onPress={() => selectRegion.run(region)}
            >
              <Row>
                <Column isFlexible>
                  <Text weight="semibold">{region.name}</Text>
                </Column>
                <Text color="textTertiary">{region.emergencyNumber}</Text>
              </Row>
            </SelectionRow>
          )}
        />
      </Card>
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, margin: SIZES.gutter, marginTop: 8, padding: 0, overflow: 'hidden' },
  list: { flexGrow: 1, paddingHorizontal: SIZES.cardPadding },
});
