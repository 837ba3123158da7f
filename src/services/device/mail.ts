import { Linking } from 'react-native';

/** Opens a draft in the phone's mail app; nothing is sent until the skipper sends it. False if there is none. */
export function draftMail(to: string, subject: string, lines: string[]) {
  const [address, topic, body] = [to, subject, lines.join('\r\n')].map(encodeURIComponent);
  return Linking.openURL(`mailto:${address?.replace('%40', '@')}?subject=${topic}&body=${body}`).then(
    () => true,
    () => false,
  );
}
