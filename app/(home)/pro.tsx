// The paywall. It opens with the limit just met.
import { useLocalSearchParams } from 'expo-router';
import { ALLOWANCES } from '@core/tiers';
import { Paywall } from '@/components/household/Paywall';

export default function Pro() {
  const { limit } = useLocalSearchParams();
  return <Paywall limit={ALLOWANCES.find((allowance) => allowance === limit)} />;
}
