import { useRouter } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';
import { BILLING_OUTCOME_TEXT, formatCurrentPlan } from '@/content/planText';
import { getScanAccess, hasSubscription } from '@/domain/entitlement';
import { useAction } from '@/hooks/useAction';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/services/toast';
import { restorePurchases } from '@/stores/actions/billing';

export function SubscriptionCard(): ReactElement {
  const router = useRouter();
  const now = useNow();
  const { billing } = useServices();
  const entitlement = useEntitlement();

  const manage = useAction(
    () => billing.openSubscriptionManagement(),
    'Couldn’t open the store. Please try again.',
  );
  const restore = useAction(async () => {
    const { title, detail } = BILLING_OUTCOME_TEXT[await restorePurchases(billing)];
    showToast(`${title}. ${detail}`);
  });

  return (
    <ListCard>
      {!hasSubscription(getScanAccess(entitlement, now)) && (
        <ListRow
          icon={InfinityIcon}
          title="Get unlimited scans"
          onPress={() => router.navigate('/paywall')}
        />
      )}
      <ListRow
        icon={CreditCard}
        title="Manage subscription"
        detail={formatCurrentPlan(entitlement, now)}
        onPress={manage.run}
      />
      <ListRow
        icon={RefreshCw}
        title="Restore purchases"
        trailing={restore.isRunning ? <Spinner /> : undefined}
        onPress={restore.run}
      />
    </ListCard>
  );
}
