import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Group } from '../../components/Card';
import { KeyValueRow } from '../../components/KeyValueRow';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { sizes, spacing } from '../../constants/theme';
import { useCurrentUser } from '../../hooks/me';
import { t } from '../../i18n';
import type { Inquiry } from '../../services/api/inquiries';
import { joinDetails } from '../../utils/format';
import { getStatusPill, getTypePill } from './pills';

export function InquirySummaryCard({ inquiry }: { inquiry: Inquiry }): ReactElement {
  const navigation = useNavigation();
  const isManager = useCurrentUser().role === 'manager';
  const { productId, productName, orderId, category, outcome } = inquiry;
  const claimDetails = [
    { label: t('inquiries.claim.orderLine'), value: inquiry.orderLineProductName },
    { label: t('inquiries.claim.lotNumber'), value: inquiry.lotNumber },
    {
      label: t('inquiries.claim.category'),
      value: category && t(`inquiries.categories.${category}`),
    },
    { label: t('inquiries.claim.outcome'), value: outcome && t(`inquiries.outcomes.${outcome}`) },
  ];

  return (
    <View style={styles.container}>
      <Group>
        <View style={styles.heading}>
          <View style={styles.pills}>
            <Pill {...getTypePill(inquiry.type)} />
            <Pill {...getStatusPill(inquiry.status)} />
          </View>
          <Text selectable role="heading" variant="header">
            {inquiry.subject}
          </Text>
          {isManager && (
            <Text variant="caption">{joinDetails(inquiry.reference, inquiry.companyName)}</Text>
          )}
        </View>
        {!!productId && !!productName && (
          <ListRow
            icon="flask-outline"
            title={productName}
            subtitle={inquiry.productCode ?? undefined}
            onPress={() => navigation.navigate('ProductDetail', { productId })}
          />
        )}
        {!!orderId && (
          <ListRow
            icon="cube-outline"
            title={t('inquiries.detail.order', { number: inquiry.orderNumber })}
            onPress={() => navigation.navigate('OrderDetail', { orderId })}
          />
        )}
        {claimDetails.map(
          ({ label, value }) => !!value && <KeyValueRow key={label} label={label} value={value} />,
        )}
      </Group>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.sm },
  heading: { gap: spacing.xs, padding: sizes.rowPadding },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingBottom: spacing.xs },
});
