import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ScrollBody } from '../../../components/ScrollBody';
import { FormTextField } from '../../../containers/FormField';
import { setServerErrors } from '../../../containers/setServerErrors';
import { useIsOnline } from '../../../hooks/connectivity';
import { useSaveShipment } from '../../../hooks/shipments';
import { t } from '../../../i18n';
import { showErrorToast, showSuccessToast } from '../../../utils/toast';
import { RestoredDraftBanner } from '../forms/RestoredDraftBanner';
import { MAX_LENGTHS } from '../forms/textRules';
import { useDraftForm } from '../forms/useDraftForm';
import { confirmExcess } from './confirmExcess';
import { ShipmentItemsSection } from './ShipmentItemsSection';
import { findExcessLines, type ShipmentTarget } from './shipmentQuantities';
import { getDefaultShipmentInput, shipmentSchema, type ShipmentValues } from './shipmentSchema';
import { TransportFields } from './TransportFields';

export function ShipmentForm(target: ShipmentTarget): ReactElement {
  const { order, shipment } = target;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const saving = useSaveShipment(order.id, shipment?.id);
  const { form, ...draft } = useDraftForm(
    `shipment:${shipment?.id ?? order.id}`,
    shipmentSchema,
    getDefaultShipmentInput(target),
  );

  async function saveShipment(values: ShipmentValues): Promise<void> {
    // An import can create an order or a shipment without lines.
    const requiresLines = (shipment ?? order).lines.length > 0;
    if (requiresLines && values.lines.length === 0) {
      showErrorToast(t('shipments.linesRequired'));
      return;
    }
    const excessLines = findExcessLines(target, values.lines);
    if (excessLines.length > 0 && !(await confirmExcess(excessLines))) return;

    saving.submit(
      { ...values, clientId: draft.prepareSubmit() },
      {
        onSuccess() {
          draft.finish();
          navigation.goBack();
          showSuccessToast(t(shipment ? 'shipments.updated' : 'shipments.added'));
        },
        onError: (error) => setServerErrors(form, error),
      },
    );
  }

  return (
    <>
      {draft.isRestored && <RestoredDraftBanner onStartOver={draft.startOver} />}
      <ScrollBody>
        <TransportFields control={form.control} />
        {order.lines.length > 0 && <ShipmentItemsSection form={form} target={target} />}
        {shipment && (
          <Card>
            <FormTextField
              control={form.control}
              name="note"
              label={t('shipments.note')}
              hint={t('shipments.noteHint')}
              maxLength={MAX_LENGTHS.note}
            />
          </Card>
        )}
      </ScrollBody>
      <ActionBar>
        <Button
          label={t('shipments.save')}
          isBusy={saving.isPending}
          isDimmed={!isOnline}
          onPress={form.handleSubmit(saveShipment)}
        />
      </ActionBar>
    </>
  );
}
