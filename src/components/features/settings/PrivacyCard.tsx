import Shield from 'lucide-react-native/icons/shield';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/Card';
import { ConfirmedAction } from '@/components/ui/ConfirmedAction';
import { ListRow } from '@/components/ui/ListRow';
import { Switch } from '@/components/ui/Switch';
import { DELETE_ERROR_MESSAGE } from '@/content/errorMessages';
import { useServices } from '@/hooks/useServices';
import { useTrackingConsent } from '@/hooks/useTrackingConsent';
import { deleteAllData } from '@/stores/actions/deleteAllData';

export function PrivacyCard(): ReactElement {
  const services = useServices();
  const { hasConsent, setConsent } = useTrackingConsent();
  return (
    <ListCard>
      <ListRow
        icon={Shield}
        title="Allow tracking"
        detail={hasConsent ? 'On: tracking identifiers allowed' : 'Off: no tracking identifiers'}
        trailing={<Switch label="Allow tracking" value={hasConsent} onChange={setConsent} />}
      />
      <ConfirmedAction
        title="Delete all data?"
        message="Every scan, photo, person and setting is deleted, along with all tick tracks and their reminders. Your plan and free-scan count are kept. This can’t be undone."
        confirmLabel="Delete everything"
        errorMessage={DELETE_ERROR_MESSAGE}
        onConfirm={() => deleteAllData(services)}
      >
        {(requestDeletion) => (
          <ListRow
            icon={Trash}
            title="Delete all data"
            detail="Your subscription is kept"
            onPress={requestDeletion}
          />
        )}
      </ConfirmedAction>
    </ListCard>
  );
}
