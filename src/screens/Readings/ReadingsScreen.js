import { hasUnsettledSupply } from '@arnika/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  ListRow,
  ResourceList,
  Screen,
  Sheet,
} from '../../components';
import { useFormat } from '../../i18n/useFormat';
import { useQueueItems } from '../../stores/offlineQueue';
import { useHome } from '../../stores/useHome';
import QueuedReadingRow from './QueuedReadingRow';
import ReadingDetails from './ReadingDetails';
import { useReadings } from './useReadings';

function ReadingRow({ reading, onPress }) {
  const { t } = useTranslation();
  const { formatKwh } = useFormat();
  return (
    <ListRow
      icon={reading.photoPath ? 'camera-outline' : 'counter'}
      title={formatKwh(reading.valueKwh)}
      caption={t('readings.caption', {
        date: reading.readAt,
        origin: t(`readings.origin.${reading.origin}`),
      })}
      onPress={onPress}
    />
  );
}

export default function ReadingsScreen({ navigation }) {
  const { t } = useTranslation();
  const contract = useHome().data?.contract;
  const readings = useReadings();
  const queueItems = useQueueItems('reading');
  // The reading stays selected while the sheet slides out.
  const [selectedReading, setSelectedReading] = useState(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  function openSheet(reading) {
    setSelectedReading(reading);
    setIsSheetOpen(true);
  }

  return (
    <Screen
      title={t('readings.title')}
      isScrollable={false}
      footer={
        contract &&
        hasUnsettledSupply(contract) && (
          <Button
            icon="plus"
            label={t('readings.add')}
            onPress={() => navigation.navigate('AddReading')}
          />
        )
      }
    >
      <ResourceList
        resource={readings}
        header={
          queueItems.length > 0 &&
          queueItems.map(item => (
            <QueuedReadingRow key={item.idempotencyKey} item={item} />
          ))
        }
        empty={
          queueItems.length > 0 ? null : (
            <EmptyState
              icon="counter"
              title={t('readings.empty.title')}
              message={t('readings.empty.message')}
            />
          )
        }
        renderItem={({ item }) => (
          <ReadingRow reading={item} onPress={() => openSheet(item)} />
        )}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t('readings.details')}
        onClose={closeSheet}
      >
        {selectedReading && (
          <ReadingDetails reading={selectedReading} onDeleted={closeSheet} />
        )}
      </Sheet>
    </Screen>
  );
}
