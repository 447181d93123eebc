import { selectLineStatistics } from '@/database/orderLineRepository';
import { updateOrderSignature } from '@/database/orderRepository';
import { AppError } from '@/domain/errors';
import { assertTransition } from '@/domain/order';
import { type Dependencies, getCurrentInstant } from '../dependencies';
import { runWithMediaWriter } from '../mediaFiles';
import { requireOrder } from './orders';

export interface SignOrderRequest {
  orderId: string;
  /** Null when the pad is blank. */
  signaturePngBase64: string | null;
}

/** The PDF is a separate step, so that its failure never asks the customer for a second signature. */
export async function signOrder(dependencies: Dependencies, { orderId, signaturePngBase64 }: SignOrderRequest) {
  if (!signaturePngBase64) throw new AppError('blankSignature', `The signature for orderId=${orderId} is blank`);
  await runWithMediaWriter(dependencies, async (mediaWriter) => {
    const signaturePath = await mediaWriter.writeBase64(signaturePngBase64, 'png');
    await dependencies.database.runTransaction(async (transaction) => {
      assertTransition(await requireOrder(transaction, orderId), 'signed');
      const { lineCount } = await selectLineStatistics(transaction, orderId);
      if (lineCount === 0) throw new AppError('orderHasNoLines', `orderId=${orderId} has no lines`);
      await updateOrderSignature(transaction, orderId, signaturePath, getCurrentInstant(dependencies));
    });
  });
}
