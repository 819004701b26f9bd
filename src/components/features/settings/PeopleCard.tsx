import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useSetting } from '@/hooks/useSetting';

export function PeopleCard(): ReactElement {
  const router = useRouter();
  const persons = useSetting('persons');
  return (
    <ListCard>
      {persons.map((name, personIndex) => (
        <ListRow
          key={name}
          icon={UserRound}
          title={name}
          onPress={() => router.navigate({ pathname: '/settings/person', params: { personIndex } })}
        />
      ))}
      <ListRow
        icon={Plus}
        title="Add a person"
        detail="For someone you look after"
        onPress={() => router.navigate('/settings/person')}
      />
    </ListCard>
  );
}
