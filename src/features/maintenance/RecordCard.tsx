import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { writeNumber } from '../../i18n/write';
import type { ServiceRecord } from '../../lib/maintenance/task';
import { SPACE } from '../../theme/sizes';
import { RowCard } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { ReceiptLink } from './ReceiptLink';
import { writeDoneAt } from './words';

export function RecordCard({ record, onEdit }: { record: ServiceRecord; onEdit: () => void }) {
  const { doneOn, engineHours, cost, notes, attachments } = record;
  const facts = [cost !== null && t('maintenance.record.costs', { cost: writeNumber(cost, 2) }), notes];
  return (
    <RowCard>
      <Row
        label={writeDoneAt(doneOn, engineHours)}
        summary={facts.filter(Boolean).join('\n')}
        onPress={onEdit}
      />
      {attachments.map((receipt) => (
        <View key={receipt.uri} style={styles.receipt}>
          <ReceiptLink receipt={receipt} />
        </View>
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({ receipt: { paddingLeft: SPACE.lg, paddingRight: SPACE.xs } });
