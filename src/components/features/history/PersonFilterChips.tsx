import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SIZES } from '@/constants/layout';
import { formatPerson } from '@/content/scanText';
import type { PersonFilter } from '@/domain/history';

interface PersonFilterChipsProps {
  options: (string | null)[];
  filter: PersonFilter;
  onChange: (filter: PersonFilter) => void;
}

export function PersonFilterChips({
  options,
  filter,
  onChange,
}: PersonFilterChipsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Filter by person">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <Chip
          role="radio"
          surface="screen"
          label="Everyone"
          isSelected={filter === null}
          onPress={() => onChange(null)}
        />
        {options.map((personLabel) => (
          <Chip
            key={formatPerson(personLabel)}
            role="radio"
            surface="screen"
            label={formatPerson(personLabel)}
            isSelected={filter?.personLabel === personLabel}
            onPress={() => onChange({ personLabel })}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: 8, paddingHorizontal: SIZES.gutter, paddingVertical: 8 },
});
