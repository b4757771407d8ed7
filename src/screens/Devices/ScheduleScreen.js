import { copyWeekdayEntries, listWeekdayEntries } from '@arnika/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveSchedule } from '../../api/devices';
import { Banner, Sheet } from '../../components';
import { useToday } from '../../stores/clock';
import { showToast } from '../../utils/toasts';
import CopyDayForm from './CopyDayForm';
import { describeNextChange } from './deviceDisplay';
import DeviceFrame from './DeviceFrame';
import { updateCachedDevice, useDevice } from './deviceResources';
import ScheduleDay from './ScheduleDay';
import ScheduleEntryForm from './ScheduleEntryForm';
import { useWeekdayName, WEEKDAYS } from './weekdays';

function ScheduleEditor({ device: { id, schedule }, isDisabled }) {
  const { t } = useTranslation();
  const today = useToday();
  const getWeekdayName = useWeekdayName();
  // It outlives the sheet, which shows its content while it closes.
  const [selection, setSelection] = useState({ action: 'add', weekday: 1 });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { action, weekday, entry } = selection;
  const { entries, nextChange } = schedule;

  function openSheet(nextSelection) {
    setSelection(nextSelection);
    setIsSheetOpen(true);
  }

  async function saveEntries(nextEntries) {
    updateCachedDevice(id, { schedule: await saveSchedule(id, nextEntries) });
    setIsSheetOpen(false);
    showToast(t('devices.schedule.saved'));
  }

  return (
    <>
      <Banner
        tone="neutral"
        icon="calendar-clock"
        title={nextChange && t('devices.schedule.next')}
        message={
          nextChange
            ? describeNextChange(t, schedule, today)
            : t('devices.schedule.intro')
        }
      />
      {WEEKDAYS.map(day => (
        <ScheduleDay
          key={day}
          weekday={day}
          entries={listWeekdayEntries(entries, day)}
          isDisabled={isDisabled}
          onSelect={openSheet}
        />
      ))}
      <Sheet
        isOpen={isSheetOpen}
        title={t(`devices.schedule.${action}`, {
          day: getWeekdayName(weekday),
        })}
        onClose={() => setIsSheetOpen(false)}
      >
        {action === 'copy' ? (
          <CopyDayForm
            key={weekday}
            sourceWeekday={weekday}
            isDisabled={isDisabled}
            onCopy={targets =>
              saveEntries(copyWeekdayEntries(entries, weekday, targets))
            }
          />
        ) : (
          <ScheduleEntryForm
            key={`${weekday}:${entry?.time}`}
            weekday={weekday}
            savedEntry={entry}
            entries={entries}
            isDisabled={isDisabled}
            onSave={saveEntries}
          />
        )}
      </Sheet>
    </>
  );
}

export default function ScheduleScreen({ route }) {
  const { t } = useTranslation();
  const { resource, device, canControl } = useDevice(route.params.deviceId);
  return (
    <DeviceFrame
      resource={resource}
      device={device}
      title={t('devices.schedule.title')}
    >
      {() => <ScheduleEditor device={device} isDisabled={!canControl} />}
    </DeviceFrame>
  );
}
