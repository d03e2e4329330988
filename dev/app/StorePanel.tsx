// Sets how the stand-in store answers, at the foot of the paywall.
import { AppText } from '@/components/ui/AppText';
import { ChoiceChips } from '@/components/ui/Choices';
import { Section } from '@/components/ui/Layout';
import { reportSubscription } from '@/hooks/useSubscriptionWatch';
import { useServices } from '@/services/services';
import { storeOutcome, type StoreOutcome } from '../api';
import { useStoreOutcome } from './storeBilling';

const LABELS = { success: 'Success', cancelled: 'Cancelled', failed: 'Failed', expired: 'Expired' };

export function StorePanel() {
  const { client, billing } = useServices();

  async function choose(outcome: StoreOutcome) {
    useStoreOutcome.setState({ outcome });
    if (billing) await reportSubscription(client, billing).catch(console.warn);
  }

  return (
    <Section label="Development only">
      <AppText>
        No money moves. Choose how the store answers; Expired also ends a subscription.
      </AppText>
      <ChoiceChips
        label="The store answers"
        options={storeOutcome.options}
        labelOf={(option) => LABELS[option]}
        value={useStoreOutcome().outcome}
        onChange={choose}
      />
    </Section>
  );
}
