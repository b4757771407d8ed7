import { getPhotoPath } from '../photos/photos.js';

/**
 * A stored message as reader, 'customer' or 'agent', gets it. Only agents learn
 * which agent wrote it.
 */
export function presentMessage(storedMessage, reader) {
  const { photoId, isDelivered, agentEmail, ...message } = storedMessage;
  return {
    ...message,
    imagePath: getPhotoPath(photoId),
    ...(reader === 'agent' && { agentEmail }),
  };
}
