import { useState } from 'react';
import { useFeedback } from '@/context/FeedbackContext';
import { AppError } from '@/domain/errors';
import type { OrderHeader } from '@/domain/order';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSaveDraftHeaderMutation } from '@/store/draftApi';

/** The header of a new order lacks its customer or its supplier until they are chosen. */
export type PartialHeader = Omit<OrderHeader, 'customerId' | 'supplierId'> & Partial<OrderHeader>;

export function isCompleteHeader(header: PartialHeader): header is OrderHeader {
  return header.customerId !== undefined && header.supplierId !== undefined;
}

/** Holds the header being edited. Once the draft `isStored`, every change is written at once. */
export function useDraftHeader(initialHeader: PartialHeader, isStored: boolean) {
  const { showError } = useFeedback();
  const [header, setHeader] = useState(initialHeader);
  const [saveDraftHeader, { isError: hasFailedWrite }] = useSaveDraftHeaderMutation();
  const liftDiscardGuard = useDiscardGuard(isStored ? hasFailedWrite : Boolean(header.notes || header.deliveryDate));

  async function saveHeader(nextHeader = header): Promise<void> {
    if (!isCompleteHeader(nextHeader)) {
      throw new AppError('orderPartiesMissing', `orderId=${nextHeader.id} lacks customerId or supplierId`);
    }
    await saveDraftHeader(nextHeader).unwrap();
  }

  function changeHeader(changes: Partial<OrderHeader>): PartialHeader {
    const nextHeader = { ...header, ...changes };
    setHeader(nextHeader);
    if (isStored) saveHeader(nextHeader).catch(showError);
    return nextHeader;
  }

  return { header, hasFailedWrite, changeHeader, saveHeader, liftDiscardGuard };
}
