import { Image } from 'react-native';

export default function RemoteImage({ uri, token, ...imageProps }) {
  const headers = { Authorization: `Bearer ${token}` };
  // Android sends the headers only if source is an array.
  return <Image {...imageProps} source={[{ uri, headers }]} />;
}
