import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { QueryView } from '../../containers/QueryView';
import { StackHeader } from '../../containers/StackHeader';
import { useCachedProductCard, useProduct } from '../../hooks/products';
import { t } from '../../i18n';
import type { RootScreenProps } from '../../types/navigation';
import { MAX_SUBJECT_LENGTH } from '../../utils/messageRules';
import { InquiryForm } from './InquiryForm';

type NewInquiryProps = RootScreenProps<'NewInquiry'>;

function SampleRequestForm({
  productId,
  ...screenProps
}: NewInquiryProps & { productId: string }): ReactElement {
  const title = t('inquiries.form.sampleTitle');
  const query = useProduct(productId);
  const cachedCard = useCachedProductCard(productId);
  const product = query.data ?? cachedCard;

  if (!product) {
    return (
      <>
        <StackHeader leftButton="close" title={title} />
        <QueryView query={query}>{() => null}</QueryView>
      </>
    );
  }
  const { name, code } = product;
  const subject = [...t('inquiries.form.sampleSubject', { name })]
    .slice(0, MAX_SUBJECT_LENGTH)
    .join('');
  return (
    <InquiryForm
      {...screenProps}
      title={title}
      prefilledText={{ subject, body: t('inquiries.form.sampleBody', { name, code }) }}
      bodyHint={t('inquiries.form.sampleHint')}
    />
  );
}

export function NewInquiryScreen(screenProps: NewInquiryProps): ReactElement {
  const { params } = screenProps.route;
  return (
    <Screen background="surface">
      {params?.isSampleRequest && params.productId ? (
        <SampleRequestForm {...screenProps} productId={params.productId} />
      ) : (
        <InquiryForm {...screenProps} title={t('inquiries.form.title')} />
      )}
    </Screen>
  );
}
