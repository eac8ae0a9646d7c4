import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { OptionField } from '../../components/OptionField';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../constants/theme';
import { FormField, FormTextField } from '../../containers/FormField';
import { useOrder } from '../../hooks/orders';
import { t } from '../../i18n';
import type { InquiryFormValues } from '../../stores/inquiryDrafts';
import { formatQuantity, joinDetails } from '../../utils/format';

const CATEGORIES = ['quality', 'damage', 'quantity', 'delay', 'documents', 'other'] as const;

interface ClaimFieldsProps {
  control: Control<InquiryFormValues>;
  orderId: string;
}

export function ClaimFields({ control, orderId }: ClaimFieldsProps): ReactElement {
  const lines = useOrder(orderId).data?.lines ?? [];
  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" variant="header">
          {t('inquiries.form.claimDetails')}
        </Text>
        <Text variant="caption">{t('inquiries.form.claimDetailsHint')}</Text>
      </View>
      <FormField
        control={control}
        name="category"
        render={(field) => (
          <OptionField
            {...field}
            label={t('inquiries.claim.category')}
            placeholder={t('inquiries.form.categoryPlaceholder')}
            options={CATEGORIES.map((value) => ({
              value,
              label: t(`inquiries.categories.${value}`),
            }))}
            onClear={() => field.onChange(null)}
          />
        )}
      />
      <FormField
        control={control}
        name="orderLineId"
        render={(field) => (
          <OptionField
            {...field}
            label={t('inquiries.claim.orderLine')}
            placeholder={t('inquiries.form.orderLinePlaceholder')}
            options={lines.map((line) => ({
              value: line.id,
              label: line.productName,
              description: joinDetails(line.productCode, formatQuantity(line.quantity, line.unit)),
            }))}
            onClear={() => field.onChange(null)}
          />
        )}
      />
      <FormTextField
        control={control}
        name="lotNumber"
        label={t('inquiries.claim.lotNumber')}
        placeholder={t('inquiries.form.lotNumberPlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingTop: spacing.lg, borderTopWidth: 1, borderTopColor: colors.border },
});
