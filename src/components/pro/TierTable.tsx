// Free beside Pro.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PERKS, TIERS, type Perk, type TierName } from '@core/tiers';
import * as format from '@/text/format';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Column, Panel, Row } from '../ui/Layout';

const TIER_NAMES = ['free', 'pro'] as const;

function Cell({ tier, perk }: { tier: TierName; perk: Perk }) {
  const { t } = useTranslation();
  const value = TIERS[tier][perk];
  const tone = tier === 'pro' ? 'ink' : 'inkQuiet';
  if (typeof value === 'boolean') {
    return (
      <View
        accessible
        role="img"
        aria-label={t(value ? 'common.yes' : 'common.no')}
        style={styles[tier]}
      >
        <Icon name={value ? 'check' : 'subtract'} tone={tone} />
      </View>
    );
  }
  return (
    <AppText kind="rowTitle" tone={tone} centred style={styles[tier]}>
      {Number.isFinite(value) ? format.number(value) : t('pro.unlimited')}
    </AppText>
  );
}

export function TierTable({ marked }: { marked: Perk | undefined }) {
  const { t } = useTranslation();
  return (
    <Panel>
      <Row gap="xs">
        <Column fills />
        {TIER_NAMES.map((tier) => (
          <AppText key={tier} kind="label" centred maxFontSizeMultiplier={1.4} style={styles[tier]}>
            {t(`pro.tier.${tier}`)}
          </AppText>
        ))}
      </Row>
      {PERKS.map((perk) => (
        <Row key={perk} gap="xs">
          <Column fills>
            <AppText kind={perk === marked ? 'rowTitle' : 'prose'}>{t(`pro.perk.${perk}`)}</AppText>
          </Column>
          {TIER_NAMES.map((tier) => (
            <Cell key={tier} tier={tier} perk={perk} />
          ))}
        </Row>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  free: { width: '20%', alignItems: 'center' },
  pro: { width: '26%', alignItems: 'center' },
});
