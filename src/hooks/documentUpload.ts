import { useEffect, useRef, useState } from 'react';

import type { PickedFile } from '../adapters/filePicker';
import { useServices } from '../context/ServicesContext';
import { uploadFile } from '../services/files/uploadFile';
import { refreshOrder } from '../services/query/orderCache';
import type { ShippingDocument } from '../types/orders';
import { useApiMutation, type ApiMutation } from './useApiMutation';

interface NewDocument {
  clientId: string;
  file: PickedFile;
  kind: ShippingDocument['kind'];
  title: string;
  lotNumber?: string;
}

interface DocumentUpload extends ApiMutation<ShippingDocument, NewDocument> {
  /** A fraction from 0 to 1 while the upload is pending. */
  progress: number | undefined;
  cancel: () => void;
}

/** Adds a shipping document to an order. Unmounting cancels the upload. */
export function useDocumentUpload(orderId: string): DocumentUpload {
  const services = useServices();
  const [progress, setProgress] = useState(0);
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  const mutation = useApiMutation({
    mutationFn({ file, ...fields }: NewDocument) {
      abortController.current = new AbortController();
      setProgress(0);
      return uploadFile<ShippingDocument>(services, {
        path: `/orders/${orderId}/documents`,
        file,
        fields,
        onProgress: setProgress,
        signal: abortController.current.signal,
      });
    },
    onSuccess: () => refreshOrder(services.queryClient, orderId),
  });

  return {
    ...mutation,
    progress: mutation.isPending ? progress : undefined,
    cancel: () => abortController.current?.abort(),
  };
}
