import { Image } from 'react-native';

export default function RemoteImage({ uri, token, ...imageProps }) {
  const headers = { Authorization: `Bearer ${token}` };
  return <Image {...imageProps} source={[{ uri, headers }]} />;
}
