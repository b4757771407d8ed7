import { ResourceView, Screen } from '../../components';
import { colors } from '../../constants';
import { invalidateResources } from '../../stores/resourceCache';
import { useHome } from '../../stores/useHome';
import ChargingSummary from '../Devices/ChargingSummary';
import PaymentAlerts from '../Payments/PaymentAlerts';
import ReadingAlerts from '../Readings/ReadingAlerts';
import SwitchProgressCard from '../SignUp/SwitchProgressCard';
import ForecastCard from './ForecastCard';
import Greeting from './Greeting';
import HomeHero from './HomeHero';
import HomeTiles from './HomeTiles';
import NewContractRow from './NewContractRow';
import Shortcuts from './Shortcuts';

function HomeContent({ home }) {
  const { contract, forecast, readingRequest } = home;
  if (!contract) {
    return <NewContractRow />;
  }
  return (
    <>
      <PaymentAlerts />
      <ReadingAlerts readingRequest={readingRequest} />
      <SwitchProgressCard contract={contract} />
      {contract.status === 'ended' && <NewContractRow />}
      <HomeTiles home={home} />
      <ChargingSummary />
      <Shortcuts contract={contract} />
      {forecast && <ForecastCard home={home} />}
    </>
  );
}

export default function HomeScreen() {
  const home = useHome();
  return (
    <Screen
      headerColor={colors.nearBlack}
      titleBar={<Greeting />}
      topContent={home.data?.contract && <HomeHero home={home.data} />}
      onRefresh={() => invalidateResources()}
    >
      <ResourceView resource={home} skeletonHeights={[150, 80, 200]}>
        {data => <HomeContent home={data} />}
      </ResourceView>
    </Screen>
  );
}
