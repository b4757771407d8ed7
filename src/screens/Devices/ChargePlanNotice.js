import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import ChargeFailureBanner from './ChargeFailureBanner';
import { getDisplayedEnd, isReachable } from './deviceDisplay';

function findNotice({ plan, state }) {
  if (plan.status === 'done') {
    return { name: 'done', tone: 'success' };
  }
  if (!state.pluggedIn) {
    return { name: 'unplugged', tone: 'warning', icon: 'power-plug-off' };
  }
  if (!plan.hasEnoughTime) {
    return { name: 'notEnoughTime', tone: 'warning' };
  }
  if (plan.isImmediate) {
    return { name: 'immediate', icon: 'lightning-bolt' };
  }
  return plan.isProvisional
    ? { name: 'provisional', icon: 'timer-sand' }
    : null;
}

/** The one thing that the customer most needs to know about a car's plan. */
export default function ChargePlanNotice({ car }) {
  const { t } = useTranslation();
  const { status, targetPct, readyTime, slotDetails } = car.plan;
  if (status === 'failed') {
    return <ChargeFailureBanner car={car} />;
  }
  const notice = findNotice(car);
  if (!notice || !isReachable(car)) {
    return null;
  }
  const lastSlot = slotDetails.at(-1);
  const values = {
    targetPct,
    readyTime,
    end: lastSlot && getDisplayedEnd(lastSlot),
  };
  return (
    <Banner
      tone={notice.tone}
      icon={notice.icon}
      title={t(`devices.notices.${notice.name}.title`, values)}
      message={t(`devices.notices.${notice.name}.message`, values)}
    />
  );
}
