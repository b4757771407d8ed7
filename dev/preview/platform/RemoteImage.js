import axios from 'axios';
import { useEffect, useEffectEvent, useState } from 'react';
import { Image } from 'react-native';

// An <img> cannot send the bearer header, so the image is fetched into a blob.
export default function RemoteImage({ uri, token, ...imageProps }) {
  const [objectUrl, setObjectUrl] = useState(null);
  const handleError = useEffectEvent(error => {
    if (!axios.isCancel(error)) {
      imageProps.onError?.({ nativeEvent: { error: error.message } });
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    axios
      .get(uri, {
        headers: { Authorization: `Bearer ${token}` },
        responseType: 'blob',
        signal: controller.signal,
      })
      .then(({ data }) => setObjectUrl(URL.createObjectURL(data)))
      .catch(error => handleError(error));
    return () => controller.abort();
  }, [uri, token]);

  useEffect(() => () => URL.revokeObjectURL(objectUrl), [objectUrl]);

  return <Image {...imageProps} source={objectUrl && { uri: objectUrl }} />;
}
