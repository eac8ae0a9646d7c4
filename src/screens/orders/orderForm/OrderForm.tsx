import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { ScrollBody } from '../../../components/ScrollBody';
import { setServerErrors } from '../../../containers/setServerErrors';
import { usePlaceOrder } from '../../../hooks/orderPlacement';
import { t } from '../../../i18n';
import type { OrderPlacement } from '../../../services/api/orderPlacement';
import type { OrderDetail } from '../../../types/orders';
import { showErrorToast } from '../../../utils/toast';
import { RestoredDraftBanner } from '../forms/RestoredDraftBanner';
import { useDraftForm } from '../forms/useDraftForm';
import { OrderDetailsFields } from './OrderDetailsFields';
import { OrderLinesSection } from './OrderLinesSection';
import { OrderReviewSheet } from './OrderReviewSheet';
import {
  getArchivedProductIds,
  getDefaultOrderInput,
  orderSchema,
  type OrderValues,
} from './orderSchema';

interface OrderFormProps {
  sourceOrder?: OrderDetail;
  onPlaced: (placement: OrderPlacement) => void;
}

export function OrderForm({ sourceOrder, onPlaced }: OrderFormProps): ReactElement {
  const draftKey = `order:${sourceOrder?.id ?? 'new'}`;
  const { form, ...draft } = useDraftForm(draftKey, orderSchema, getDefaultOrderInput(sourceOrder));
  const placement = usePlaceOrder();
  const [reviewedValues, setReviewedValues] = useState<OrderValues>();
  const [isReviewVisible, setIsReviewVisible] = useState(false);
  const archivedProductIds = getArchivedProductIds(sourceOrder);

  function openReview(values: OrderValues): void {
    const archivedLine = values.lines.find((line) => archivedProductIds.has(line.productId));
    if (archivedLine) {
      showErrorToast(t('orderForm.archivedToast', { name: archivedLine.productName }));
      return;
    }
    Keyboard.dismiss();
    if (placement.error) placement.reset();
    setReviewedValues(values);
    setIsReviewVisible(true);
  }

  function sendOrder(values: OrderValues): void {
    const lines = values.lines.map(({ productId, quantity, unit }) => ({
      productId,
      quantity,
      unit,
    }));
    placement.submit(
      { ...values, lines, clientId: draft.prepareSubmit() },
      {
        onSuccess(result) {
          void impactAsync(ImpactFeedbackStyle.Light);
          draft.finish();
          onPlaced(result);
        },
        onError: (error) => setServerErrors(form, error),
      },
    );
  }

  return (
    <>
      {draft.isRestored && <RestoredDraftBanner onStartOver={draft.startOver} />}
      <ScrollBody>
        <OrderLinesSection form={form} archivedProductIds={archivedProductIds} />
        <OrderDetailsFields form={form} previousPoNumber={sourceOrder?.poNumber} />
      </ScrollBody>
      <ActionBar>
        <Button label={t('orderForm.review')} onPress={form.handleSubmit(openReview)} />
      </ActionBar>
      {reviewedValues && (
        <OrderReviewSheet
          isVisible={isReviewVisible}
          values={reviewedValues}
          isSending={placement.isPending}
          errorMessage={placement.errorMessage}
          onSend={() => sendOrder(reviewedValues)}
          onClose={() => setIsReviewVisible(false)}
        />
      )}
    </>
  );
}
