import { useTranslation } from 'react-i18next';
import { fetchPerks } from '../../api/rewards';
import { EmptyState, Headline, ResourceView, Screen } from '../../components';
import { useToday } from '../../stores/clock';
import { useResource } from '../../stores/useResource';
import PerkCard from './PerkCard';

function PerkList({ perks }) {
  const { t } = useTranslation();
  const today = useToday();
  // A cached list can hold perks that have expired since.
  const validPerks = perks.filter(perk => perk.validUntil >= today);

  if (validPerks.length === 0) {
    return (
      <EmptyState
        icon="tag-outline"
        title={t('perks.empty.title')}
        message={t('perks.empty.message')}
      />
    );
  }
  return validPerks.map(perk => <PerkCard key={perk.id} perk={perk} />);
}

export default function PerksScreen() {
  const { t } = useTranslation();
  const perks = useResource('perks', fetchPerks);
  return (
    <Screen
      title={t('perks.title')}
      topContent={
        <Headline
          text={t('perks.headline')}
          accent={t('perks.headlineAccent')}
        />
      }
      onRefresh={perks.refresh}
    >
      <ResourceView resource={perks}>
        {({ items }) => <PerkList perks={items} />}
      </ResourceView>
    </Screen>
  );
}
