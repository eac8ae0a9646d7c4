import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HeroTitle } from '../../components/HeroTitle';
import { Panel } from '../../components/Panel';
import { Pill } from '../../components/Pill';
import { TagList } from '../../components/TagList';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import type { ProductCard } from '../../services/api/products';
import { joinDetails } from '../../utils/format';

interface ProductHeroProps {
  product: ProductCard;
  description?: string;
}

/** The description is last, so that its arrival moves nothing that the list already supplied. */
export function ProductHero({ product, description }: ProductHeroProps): ReactElement {
  const { name, code, form, industries, applications, isArchived } = product;
  return (
    <Panel>
      <View>
        <Text variant="captionStrong">{joinDetails(code, form)}</Text>
        <HeroTitle>{name}</HeroTitle>
      </View>
      {isArchived && <Pill label={t('products.archived')} tone="orange" />}
      <TagList labels={[...industries, ...applications]} />
      {!!description && <Text>{description}</Text>}
    </Panel>
  );
}
