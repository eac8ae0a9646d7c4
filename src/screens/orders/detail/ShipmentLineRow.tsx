import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { sizes, spacing } from '../../../constants/theme';
import { useFileActions } from '../../../containers/useFileActions';
import { useIsOnline } from '../../../hooks/connectivity';
import { useDownloadProgress, useLocalCopy } from '../../../hooks/downloads';
import { t } from '../../../i18n';
import type { ShipmentLine, ShippingDocument } from '../../../types/orders';
import { formatDate } from '../../../utils/dates';
import { formatQuantity } from '../../../utils/format';
import { isSameLot } from './lots';

function CertificateButton({ certificate }: { certificate: ShippingDocument }): ReactElement {
  const { id: sourceId, lotNumber } = certificate;
  const isOnline = useIsOnline();
  const localCopy = useLocalCopy(sourceId);
  const progress = useDownloadProgress(sourceId);
  const actions = useFileActions({
    ...certificate,
    sourceType: 'shipping_doc',
    sourceId,
    version: 1,
  });
  return (
    <Button
      variant="text"
      label={t('orders.shipments.certificate')}
      accessibilityLabel={t('orders.shipments.certificateLabel', { lot: lotNumber })}
      isBusy={progress !== undefined}
      isDimmed={!isOnline && !localCopy}
      onPress={actions.open}
      style={styles.certificate}
    />
  );
}

interface ShipmentLineRowProps {
  line: ShipmentLine;
  /** The order's documents, newest first. */
  documents: ShippingDocument[];
}

export function ShipmentLineRow({ line, documents }: ShipmentLineRowProps): ReactElement {
  const { lotNumber, bestBefore } = line;
  const certificate = documents.find((document) => isSameLot(document, line));

  return (
    <View style={styles.row}>
      <View accessible style={styles.product}>
        <Text style={styles.productName}>{line.productName}</Text>
        <Text variant="bodyStrong" isTabular>
          {formatQuantity(line.quantity, line.unit)}
        </Text>
      </View>
      <View style={styles.line}>
        <View accessible style={styles.fill}>
          {!!lotNumber && <Text variant="caption">{t('orders.lot', { lot: lotNumber })}</Text>}
          {!!bestBefore && (
            <Text variant="caption">
              {t('orders.shipments.bestBefore', { date: formatDate(bestBefore) })}
            </Text>
          )}
        </View>
        {!!certificate && <CertificateButton certificate={certificate} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: sizes.rowPadding, paddingVertical: spacing.md },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  fill: { flex: 1 },
  // A long quantity wraps as a whole, below the name.
  product: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  productName: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
  certificate: { maxWidth: '55%', marginRight: -spacing.sm, marginBottom: -spacing.sm },
});
