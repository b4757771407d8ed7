import { ResourceView, Screen } from '../../components';
import { colors } from '../../constants';
import { invalidateResources } from '../../stores/resourceCache';
import { useHome } from '../../stores/useHome';
import ChargingSummary from '../Devices/ChargingSummary';
import PaymentAlerts from '../Payments/PaymentAlerts';
import ReadingAlerts from '../Readings/ReadingAlerts';
import { useReadings } from '../Readings/useReadings';
import NoContractState from '../SignUp/NoContractState';
import QuoteRow from '../SignUp/QuoteRow';
import SwitchProgressCard from '../SignUp/SwitchProgressCard';
import ForecastCard from './ForecastCard';
import Greeting from './Greeting';
import HomeHero from './HomeHero';
import HomeTiles from './HomeTiles';
import Shortcuts from './Shortcuts';

function HomeContent({ home }) {
  const { contract, forecast, readingRequest } = home;
  // Caches the readings ahead of time: there is often no signal at the meter.
  useReadings();

  return (
    <>
      <PaymentAlerts />
      <ReadingAlerts readingRequest={readingRequest} />
      <SwitchProgressCard contract={contract} />
      {contract.status === 'ended' && <QuoteRow />}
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
        {data =>
          data.contract ? <HomeContent home={data} /> : <NoContractState />
        }
      </ResourceView>
    </Screen>
  );
}
