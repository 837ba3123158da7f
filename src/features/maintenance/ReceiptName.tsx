import { StyleSheet } from 'react-native';
import { PDF_MIME, type Receipt } from '../../lib/maintenance/receipt';
import { Icon } from '../../ui/Icon';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function ReceiptName({ name, mime }: Receipt) {
  return (
    <Inline grow>
      <Icon name={mime === PDF_MIME ? 'picture-as-pdf' : 'image'} ink="accent" />
      <Text numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
        {name}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
