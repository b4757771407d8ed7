import { REWARD_AMOUNTS_EUR } from '@arnika/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchReferrals } from '../../api/rewards';
import {
  Banner,
  Button,
  CopyableCode,
  Headline,
  ResourceView,
  Screen,
  SectionTitle,
} from '../../components';
import { translateError } from '../../i18n/errorMessages';
import { usePagedResource } from '../../stores/usePagedResource';
import ReferralRow from './ReferralRow';
import ReferralSteps from './ReferralSteps';
import RewardSheet from './RewardSheet';
import ShareButton from './ShareButton';

export default function ReferralsScreen({ navigation }) {
  const { t } = useTranslation();
  const referrals = usePagedResource('referrals', fetchReferrals);
  const [selectedReferralId, setSelectedReferralId] = useState(null);
  const { referralCode, referralUrl } = referrals.data ?? {};

  const topContent = (
    <>
      <Headline
        text={t('referrals.headline')}
        accent={t('referrals.headlineAccent', {
          amountEur: REWARD_AMOUNTS_EUR.store,
        })}
      />
      {referralCode && (
        <>
          <CopyableCode code={referralCode} isOnDark />
          <ShareButton referralCode={referralCode} referralUrl={referralUrl} />
        </>
      )}
    </>
  );

  return (
    <Screen
      title={t('referrals.title')}
      action={{
        icon: 'wallet-outline',
        label: t('wallet.title'),
        onPress: () => navigation.navigate('Wallet', undefined, { pop: true }),
      }}
      topContent={topContent}
      onRefresh={referrals.refresh}
    >
      <ResourceView resource={referrals}>
        {({ items, nextCursor }) => (
          <>
            {items.length > 0 && (
              <SectionTitle title={t('referrals.listTitle')} />
            )}
            {items.map(referral => (
              <ReferralRow
                key={referral.id}
                referral={referral}
                onChooseReward={() => setSelectedReferralId(referral.id)}
              />
            ))}
            {referrals.loadMoreError && (
              <Banner
                tone="error"
                message={translateError(referrals.loadMoreError)}
              />
            )}
            {nextCursor && (
              <Button
                variant="outlined"
                label={t('referrals.showOlder')}
                isBusy={referrals.isLoadingMore}
                onPress={referrals.loadMore}
              />
            )}
            <ReferralSteps />
            {items.length === 0 && (
              <Banner tone="neutral" message={t('referrals.empty')} />
            )}
          </>
        )}
      </ResourceView>
      <RewardSheet
        referralId={selectedReferralId}
        onClose={() => setSelectedReferralId(null)}
      />
    </Screen>
  );
}
