import { addMilliseconds, DAY_MS } from '@arnika/domain';
import { executeStatement } from '../database/query.js';

// A phone can be offline for long between an upload and its reading or message.
const UNATTACHED_RETENTION_MS = 30 * DAY_MS;

function deleteUnattachedPhotos({ pool, clock }) {
  return executeStatement(
    pool,
    `delete from photos
     where created_at <= $1
       and not exists (select from meter_readings where photo_id = photos.id)
       and not exists (select from chat_messages where photo_id = photos.id)`,
    [addMilliseconds(clock.now(), -UNATTACHED_RETENTION_MS)],
  );
}

export default [
  {
    name: 'deleteUnattachedPhotos',
    cron: '40 2 * * *',
    run: deleteUnattachedPhotos,
  },
];
