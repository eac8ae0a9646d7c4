import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { SegmentedControl } from '../../components/SegmentedControl';
import { FormField, FormTextField } from '../../containers/FormField';
import { t } from '../../i18n';
import type { InquiryType } from '../../services/api/inquiries';
import { countCharacters, MAX_BODY_LENGTH } from '../../utils/messageRules';
import { ClaimFields } from './ClaimFields';
import { INQUIRY_TYPES } from './inquiryFormSchema';
import { OrderField } from './OrderField';
import { ProductField } from './ProductField';
import type { InquiryFormApi } from './useInquiryForm';

const COUNTER_THRESHOLD = MAX_BODY_LENGTH * 0.9;

interface InquiryFieldsProps {
  form: InquiryFormApi;
  canChangeType: boolean;
  bodyHint?: string;
  attachmentsField: ReactNode;
}

function formatBodyCounter(body: string): string | undefined {
  const used = countCharacters(body);
  return used < COUNTER_THRESHOLD
    ? undefined
    : t('inquiries.form.characterCount', { used, max: MAX_BODY_LENGTH });
}

export function InquiryFields({
  form,
  canChangeType,
  bodyHint,
  attachmentsField,
}: InquiryFieldsProps): ReactElement {
  const { control } = form;
  const [type, productId, orderId, subject, body] = useWatch({
    control,
    name: ['type', 'productId', 'orderId', 'subject', 'body'],
  });
  const usesProductName = type === 'qa' && !!productId && !subject;

  function changeType(nextType: InquiryType): void {
    form.setValue('type', nextType);
    form.clearErrors();
  }

  return (
    <>
      {canChangeType && (
        <SegmentedControl
          options={INQUIRY_TYPES.map((value) => ({
            value,
            label: t(`inquiries.typeNames.${value}`),
          }))}
          value={type}
          onChange={changeType}
        />
      )}
      {type === 'qa' && (
        <FormField
          control={control}
          name="productId"
          render={(field) => (
            <ProductField
              {...field}
              onChange={(nextProductId) => {
                field.onChange(nextProductId);
                if (form.getFieldState('subject').invalid) void form.trigger('subject');
              }}
            />
          )}
        />
      )}
      {type === 'cc' && (
        <FormField
          control={control}
          name="orderId"
          render={(field) => (
            <OrderField
              {...field}
              onChange={(nextOrderId) => {
                if (nextOrderId !== orderId) form.setValue('orderLineId', null);
                field.onChange(nextOrderId);
              }}
            />
          )}
        />
      )}
      <FormTextField
        control={control}
        name="subject"
        label={t('inquiries.form.subject')}
        placeholder={t(`inquiries.form.subjectPlaceholder.${type}`)}
        hint={usesProductName ? t('inquiries.form.subjectHint') : undefined}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('body')}
      />
      <FormTextField
        multiline
        control={control}
        name="body"
        label={t('inquiries.form.body')}
        placeholder={t(`inquiries.form.bodyPlaceholder.${type}`)}
        hint={formatBodyCounter(body) ?? bodyHint}
      />
      {attachmentsField}
      {type === 'cc' && !!orderId && <ClaimFields control={control} orderId={orderId} />}
    </>
  );
}
