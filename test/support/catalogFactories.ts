import type { Download } from '../../src/services/api/downloads';
import type { Product, ProductCard, ProductFacets } from '../../src/services/api/products';
import type { Schemas } from '../../src/types/api';

export function createProductCard(fields: Partial<ProductCard> = {}): ProductCard {
  return {
    id: 'product-1',
    code: 'ST-2140',
    name: 'Waxy Maize Starch',
    form: 'Powder',
    isArchived: false,
    industries: ['Bakery'],
    applications: ['Thickener'],
    isBookmarked: false,
    ...fields,
  };
}

export function createProductPage(results: ProductCard[], totalCount = results.length) {
  return { results, totalCount, page: 1 };
}

export function createFacets(): ProductFacets {
  return {
    totalCount: 14,
    industries: [{ value: 'Bakery', count: 9 }],
    applications: [{ value: 'Thickener', count: 4 }],
    characteristics: [{ name: 'Source', values: [{ value: 'Maize', count: 3 }] }],
  };
}

export function createTechFile(fields: Partial<Schemas['TechFile']> = {}): Schemas['TechFile'] {
  return {
    id: 'file-1',
    productId: 'product-1',
    title: 'Data sheet',
    fileName: 'sheet.pdf',
    fileType: 'pdf',
    mimeType: 'application/pdf',
    sizeBytes: 512,
    version: 1,
    updatedAt: '2026-11-03T12:00:00Z',
    ...fields,
  };
}

export function createProduct(fields: Partial<Product> = {}): Product {
  return {
    ...createProductCard(),
    description: 'A cook-up starch.',
    searchTerms: [],
    characteristics: { Moisture: '13% max' },
    techFiles: [createTechFile()],
    ...fields,
  };
}

export function createDownloadRecord(fields: Partial<Download> = {}): Download {
  const { id, title, fileName, mimeType, sizeBytes, version } = createTechFile();
  const currentFile = { id, fileName, mimeType, sizeBytes, version };
  return {
    ...currentFile,
    id: 'download-1',
    sourceType: 'tech_file',
    sourceId: id,
    sourceLabel: 'Waxy Maize Starch',
    localUri: `downloads/${id}/${fileName}`,
    title,
    downloadedAt: new Date().toISOString(),
    isWithdrawn: false,
    hasNewerVersion: false,
    currentFile,
    ...fields,
  };
}
