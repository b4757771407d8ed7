import { getPriceCapEnd } from '@arnika/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { savePriceCap } from '../../api/prices';
import {
  AppText,
  Button,
  EmptyState,
  ResourceView,
  Screen,
} from '../../components';
import { getNow } from '../../stores/clock';
import { requestConfirmation } from '../../stores/confirmation';
import { useIsOnline } from '../../stores/connectivity';
import { invalidateResources, setResource } from '../../stores/resourceCache';
import { showToast } from '../../utils/toasts';
import { useAsyncAction } from '../../utils/useAsyncAction';
import PriceCapHero from './PriceCapHero';
import PriceCapOffers from './PriceCapOffers';
import { getLastDate, usePriceCap } from './priceCapStatus';

export default function PriceCapScreen() {
  const { t } = useTranslation();
  const priceCap = usePriceCap();
  const isOnline = useIsOnline();
  const [chosenCt, setChosenCt] = useState(null);

  const openEndedCt = priceCap.data?.priceCaps.find(
    cap => cap.endsAt === null,
  )?.priceCapCt;
  const chosenOffer = priceCap.data?.offers.find(
    ({ priceCapCt }) => priceCapCt === chosenCt && priceCapCt !== openEndedCt,
  );

  const [changeCap, isBusy] = useAsyncAction(async (priceCapCt, message) => {
    setResource('priceCap', await savePriceCap(priceCapCt));
    invalidateResources();
    setChosenCt(null);
    showToast(message);
  });

  async function confirmRemoval() {
    const lastDate = getLastDate(getPriceCapEnd(getNow()));
    const isConfirmed = await requestConfirmation({
      icon: 'shield-off-outline',
      title: t('priceCap.removal.title'),
      message: t('priceCap.removal.message', { lastDate }),
      confirmLabel: t('priceCap.removal.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      changeCap(null, t('priceCap.removal.done', { lastDate }));
    }
  }

  // BGB §312j: the terms stand directly above the order button.
  const orderFooter = chosenOffer && (
    <>
      <AppText variant="caption" isBold>
        {t('priceCap.order.summary', chosenOffer)}
      </AppText>
      <Button
        label={t('priceCap.order.button')}
        isBusy={isBusy}
        isDisabled={!isOnline}
        onPress={() =>
          changeCap(chosenCt, t('priceCap.order.done', chosenOffer))
        }
      />
    </>
  );

  return (
    <Screen
      title={t('priceCap.title')}
      onRefresh={priceCap.refresh}
      footer={orderFooter}
    >
      <ResourceView resource={priceCap} skeletonHeights={[160, 96, 96, 96]}>
        {({ priceCaps, offers }) => (
          <>
            <PriceCapHero priceCaps={priceCaps} />
            {offers.length > 0 ? (
              <PriceCapOffers
                offers={offers}
                selectedCt={chosenCt ?? openEndedCt}
                onSelect={setChosenCt}
              />
            ) : (
              <EmptyState
                icon="shield-off-outline"
                title={t('priceCap.noOffers.title')}
                message={t('priceCap.noOffers.message')}
              />
            )}
            {openEndedCt !== undefined && !chosenOffer && (
              <Button
                variant="outlined"
                label={t('priceCap.removal.button')}
                isBusy={isBusy}
                isDisabled={!isOnline}
                onPress={confirmRemoval}
              />
            )}
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
