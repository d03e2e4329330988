// The limit just met, then Free beside Pro, and the way to buy or restore it.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TIERS, type Perk } from '@core/tiers';
import { useIsOwner, useLedger } from '@/hooks/useClient';
import { usePurchases, type Purchases } from '@/hooks/usePurchases';
import { useTierName } from '@/hooks/useTier';
import { goBack, links } from '@/links';
import { BILLING_PLANS, type BillingPlan } from '@/services/billing';
import { useServices } from '@/services/services';
import * as describe from '@/text/describe';
import { PetPair } from '../drawings/PetPair';
import { Page } from '../shell/Page';
import { AppText } from '../ui/AppText';
import { ActionButton } from '../ui/Buttons';
import { SegmentedSwitch } from '../ui/Choices';
import { Column } from '../ui/Layout';
import { TierTable } from './TierTable';

function Checkout({ purchases: { buy, isBusy, failure } }: { purchases: Purchases }) {
  const { t } = useTranslation();
  const [plan, setPlan] = useState<BillingPlan>('monthly');
  return (
    <>
      {failure ? (
        <AppText kind="proseStrong" role="alert" centred>
          {failure}
        </AppText>
      ) : null}
      <SegmentedSwitch
        label={t('pro.billed')}
        options={BILLING_PLANS}
        labelOf={(option) => t(`pro.plan.${option}`)}
        value={plan}
        onChange={setPlan}
      />
      <ActionButton label={t('pro.buy')} isBusy={isBusy} onPress={() => buy(plan)} />
    </>
  );
}

function NoCheckout() {
  const { t } = useTranslation();
  const why = useIsOwner() ? t('pro.unavailable') : t('pro.askOwner');
  return (
    <>
      {useTierName() === 'free' && (
        <AppText kind="proseStrong" centred>
          {why}
        </AppText>
      )}
      <ActionButton look="outline" label={t('pro.done')} onPress={() => goBack(links.pets)} />
    </>
  );
}

export function Paywall({ limit, onBought }: { limit: Perk | undefined; onBought?: () => void }) {
  const { t } = useTranslation();
  const { PaywallExtras } = useServices();
  const tier = useTierName();
  const household = useLedger((ledger) => ledger.household);
  const purchases = usePurchases(onBought);
  const onSale = tier === 'free' && purchases;
  const opening = limit
    ? t(`pro.met.${limit}`, { tier: t(`pro.tier.${tier}`), count: Number(TIERS[tier][limit]) })
    : t(`pro.standing.${tier}`);
  return (
    <Page
      kind="modal"
      title={t('pro.title')}
      back={links.pets}
      footer={onSale ? <Checkout purchases={onSale} /> : <NoCheckout />}
    >
      <Column centred gap="sm">
        <PetPair width={120} />
        <AppText kind="heading" centred>
          {opening}
        </AppText>
        <AppText centred>
          {limit ? t(`pro.about.${limit}`) : (describe.proTerm(household, tier) ?? t('pro.pitch'))}
        </AppText>
      </Column>
      <TierTable marked={limit} />
      {onSale && (
        <Column gap="sm">
          <AppText kind="caption" centred>
            {t('pro.terms')}
          </AppText>
          <ActionButton look="quiet" label={t('pro.restore')} onPress={onSale.restore} />
        </Column>
      )}
      {PaywallExtras && purchases && <PaywallExtras />}
    </Page>
  );
}
