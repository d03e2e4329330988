// A button for each provider that the server offers, and none while it cannot be reached.
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { useProviderSignIn } from '@/hooks/useSignIn';
import type { ProviderOffer } from '@/services/providerSignIn';
import { useServices } from '@/services/services';
import { corner, size, space } from '@/theme/tokens';
import { themedStyles, usePalette } from '@/theme/usePalette';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { Tappable } from '../ui/Tappable';
import { ProviderMark } from './ProviderMark';

const ASK_AGAIN_MS = 5000;

function useOffers() {
  const { providerSignIn } = useServices();
  const [offers, setOffers] = useState<ProviderOffer[] | null>(null);
  useEffect(() => {
    if (!providerSignIn || offers) return;
    const ask = () => void providerSignIn.offers().then(setOffers, () => undefined);
    ask();
    const timer = setInterval(ask, ASK_AGAIN_MS);
    return () => clearInterval(timer);
  }, [providerSignIn, offers]);
  return offers ?? [];
}

export function ProviderButtons() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { ink } = usePalette();
  const offers = useOffers();
  const { signInWith, isBusy, failure } = useProviderSignIn();
  const [chosen, setChosen] = useState<ProviderOffer>();

  function choose(offer: ProviderOffer) {
    setChosen(offer);
    return signInWith(offer);
  }

  return (
    <>
      {offers.map((offer) => (
        <Tappable
          key={offer.name}
          aria-label={t(`providers.${offer.name}`)}
          aria-busy={isBusy && offer === chosen}
          disabled={isBusy && offer !== chosen}
          style={styles.button}
          onPress={() => choose(offer)}
        >
          {isBusy && offer === chosen ? (
            <ActivityIndicator size={size.icon} color={ink} />
          ) : (
            <ProviderMark name={offer.name} />
          )}
          <AppText kind="button" centred>
            {t(`providers.${offer.name}`)}
          </AppText>
        </Tappable>
      ))}
      {failure ? <Notice isAlert text={failure} /> : null}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    minHeight: size.touch + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.medium,
    borderWidth: 1,
    borderColor: palette.outline,
  },
}));
