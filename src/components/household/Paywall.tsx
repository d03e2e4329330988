// The limit just met, then what Free and Pro each allow.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ALLOWANCES, allowancesOf, isPro, TIERS, type Allowance } from '@core/tiers';
import { useIsOwner, useLedger } from '@/hooks/useClient';
import { useNow } from '@/hooks/useClock';
import { goBack, links } from '@/links';
import * as format from '@/text/format';
import { PetPair } from '../drawings/PetPair';
import { Page } from '../shell/Page';
import { AppText } from '../ui/AppText';
import { ActionButton } from '../ui/Buttons';
import { Column, Panel, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';

const TIER_NAMES = ['free', 'pro'] as const;

function TierTable() {
  const { t } = useTranslation();
  return (
    <Panel gap="lg">
      <Row>
        <Column fills />
        {TIER_NAMES.map((tier) => (
          <AppText key={tier} kind="label" style={styles.cell}>
            {t(`pro.tier.${tier}`)}
          </AppText>
        ))}
      </Row>
      {ALLOWANCES.map((allowance) => (
        <Row key={allowance}>
          <Column fills>
            <AppText>{t(`pro.allowance.${allowance}`)}</AppText>
          </Column>
          {TIER_NAMES.map((tier) => (
            <AppText
              key={tier}
              kind="rowTitle"
              tone={tier === 'pro' ? 'ink' : 'inkQuiet'}
              style={styles.cell}
            >
              {Number.isFinite(TIERS[tier][allowance])
                ? format.number(TIERS[tier][allowance])
                : t('pro.unlimited')}
            </AppText>
          ))}
        </Row>
      ))}
    </Panel>
  );
}

export function Paywall({ limit }: { limit: Allowance | undefined }) {
  const { t } = useTranslation();
  const [now, isOwner] = [useNow(), useIsOwner()];
  const household = useLedger((ledger) => ledger.household);
  const tier = isPro(household, now) ? 'pro' : 'free';
  const opening = limit
    ? t(`pro.met.${limit}`, {
        tier: t(`pro.tier.${tier}`),
        count: allowancesOf(household, now)[limit],
      })
    : t(`pro.standing.${tier}`);
  return (
    <Page
      kind="modal"
      title={t('pro.title')}
      back={links.pets}
      footer={
        <ActionButton look="outline" label={t('pro.done')} onPress={() => goBack(links.pets)} />
      }
    >
      <Column centred gap="md">
        <PetPair width={150} />
        <AppText kind="heading" centred>
          {opening}
        </AppText>
        {limit && <AppText centred>{t(`pro.instead.${limit}`)}</AppText>}
      </Column>
      <TierTable />
      {tier === 'free' && <Notice text={isOwner ? t('pro.unavailable') : t('pro.askOwner')} />}
    </Page>
  );
}

const styles = StyleSheet.create({ cell: { width: '24%', textAlign: 'center' } });
