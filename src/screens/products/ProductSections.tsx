import type { ReactElement } from 'react';

import { Group } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { KeyValueRow } from '../../components/KeyValueRow';
import { Section } from '../../components/Section';
import { DownloadRow } from '../../containers/DownloadRow';
import { useLocalCopy } from '../../hooks/downloads';
import { t } from '../../i18n';
import type { Product } from '../../services/api/products';
import type { Schemas } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { formatFileSize, joinDetails } from '../../utils/format';

function TechFileRow({ file }: { file: Schemas['TechFile'] }): ReactElement {
  // The local copy's status takes the line of the details, so that the row keeps its height.
  const subtitle = useLocalCopy(file.id)
    ? ''
    : joinDetails(formatFileSize(file.sizeBytes), formatDate(file.updatedAt));
  return <DownloadRow sourceType="tech_file" file={file} subtitle={subtitle} />;
}

export function ProductSections({ product }: { product: Product }): ReactElement {
  const characteristics = Object.entries(product.characteristics);
  return (
    <>
      {characteristics.length > 0 && (
        <Section title={t('products.detail.characteristics')}>
          <Group>
            {characteristics.map(([name, value]) => (
              <KeyValueRow key={name} label={name} value={value} />
            ))}
          </Group>
        </Section>
      )}
      <Section title={t('products.detail.technicalFiles')}>
        <Group>
          {product.techFiles.map((file) => (
            <TechFileRow key={file.id} file={file} />
          ))}
          {product.techFiles.length === 0 && (
            <EmptyState
              isCompact
              icon="document-text-outline"
              title={t('products.detail.noFiles')}
              hint={t('products.detail.noFilesHint')}
            />
          )}
        </Group>
      </Section>
    </>
  );
}
