import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/context/FeedbackContext';
import { serializeError } from '@/domain/errors';
import type { ProductImage } from '@/domain/product';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useMediaPicker } from '@/hooks/useMediaPicker';
import type { MediaRequest, PickedMedia } from '@/platform/media';
import { useStageProductImageMutation } from '@/store/productApi';

/** Picks images and resizes them one at a time. */
export function useImageStaging() {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const pickMedia = useMediaPicker();
  const [stageProductImage] = useStageProductImageMutation();
  const [progress, setProgress] = useState<{ number: number; total: number } | null>(null);
  const pendingBatchRef = useRef<Promise<void>>(Promise.resolve());
  const stagedImagesRef = useRef<ProductImage[]>([]);

  async function stageBatch(batch: PickedMedia[], onStaged: (image: ProductImage) => void) {
    let unreadableCount = 0;
    for (const [index, { path }] of batch.entries()) {
      setProgress({ number: index + 1, total: batch.length });
      const { data: image, error } = await stageProductImage(path);
      if (image) {
        stagedImagesRef.current.push(image);
        onStaged(image);
      } else if (serializeError(error).code === 'imageUnreadable') {
        unreadableCount += 1;
      } else {
        throw error;
      }
    }
    if (unreadableCount > 0) showMessage(t('productImages.unreadable', { count: unreadableCount }));
  }

  const [pickImages] = useAsyncAction(
    async (source: MediaRequest['source'], onStaged: (image: ProductImage) => void) => {
      const batch = await pickMedia({ source, type: 'image', allowsMultiple: true });
      pendingBatchRef.current = stageBatch(batch, onStaged);
      await pendingBatchRef.current.finally(() => {
        pendingBatchRef.current = Promise.resolve();
        setProgress(null);
      });
    }
  );

  /** Resolves with the picked images that had not yet been passed to `onStaged` when it was called. */
  async function waitForPendingImages(): Promise<ProductImage[]> {
    const stagedCount = stagedImagesRef.current.length;
    await pendingBatchRef.current;
    return stagedImagesRef.current.slice(stagedCount);
  }

  return { progress, pickImages, waitForPendingImages };
}
