// The paywall. It opens with the limit just met.
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef } from 'react';
import { PERKS } from '@core/tiers';
import { settleOffer } from '@/components/pro/offerPro';
import { Paywall } from '@/components/pro/Paywall';
import { goBack, links } from '@/links';

export function ProScreen() {
  const { limit } = useLocalSearchParams();
  const wasBought = useRef(false);
  useEffect(() => () => settleOffer(wasBought.current), []);

  function onBought() {
    wasBought.current = true;
    goBack(links.pets);
  }

  return <Paywall limit={PERKS.find((perk) => perk === limit)} onBought={onBought} />;
}
