import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  ResourceList,
  Screen,
  Sheet,
} from '../../components';
import { useQueueItems } from '../../stores/offlineQueue';
import { addUsedKwh } from './addUsedKwh';
import QueuedReadingRow from './QueuedReadingRow';
import ReadingDetails from './ReadingDetails';
import ReadingRow from './ReadingRow';
import { useCanAddReading } from './useCanAddReading';
import { useReadings } from './useReadings';

export default function ReadingsScreen({ navigation }) {
  const { t } = useTranslation();
  const canAddReading = useCanAddReading();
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
        canAddReading && (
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
        items={addUsedKwh(readings.data?.items ?? [])}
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
