// A button for each provider that the server offers, and none while it cannot be reached.
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProviderSignIn } from '@/hooks/useSignIn';
import type { ProviderOffer } from '@/services/providerSignIn';
import { useServices } from '@/services/services';
import { ActionButton } from '../ui/Buttons';
import { Notice } from '../ui/Notice';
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
        <ActionButton
          key={offer.name}
          look="outline"
          icon={<ProviderMark name={offer.name} />}
          label={t(`providers.${offer.name}`)}
          isBusy={isBusy && offer === chosen}
          disabled={isBusy && offer !== chosen}
          onPress={() => choose(offer)}
        />
      ))}
      {failure ? <Notice isAlert text={failure} /> : null}
    </>
  );
}
