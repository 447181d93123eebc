import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionFooter } from '@/components/ActionFooter';
import { EmptyListView } from '@/components/EmptyListView';
import { LoadingView } from '@/components/LoadingView';
import { PdfViewer } from '@/components/PdfViewer';
import { useFeedback } from '@/context/FeedbackContext';
import { serializeError } from '@/domain/errors';
import type { Order } from '@/domain/order';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import {
  useGetOrderPdfQuery,
  useMarkOrderSentMutation,
  usePrintOrderMutation,
  useShareOrderMutation,
} from '@/store/orderApi';
import { ShareOptions } from './ShareOptions';

/** The order's PDF, generated on first view, with Print and Share. */
export function SignedDocument({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const { data: pdfPath, error, isFetching, refetch } = useGetOrderPdfQuery(order.id);
  const [shareOrder] = useShareOrderMutation();
  const [printOrder] = usePrintOrderMutation();
  const [markOrderSent] = useMarkOrderSentMutation();
  const [includesCsv, setIncludesCsv] = useState(false);

  const [printPdf] = useAsyncAction(() => printOrder(order.id).unwrap());
  const [sharePdf] = useAsyncAction(async () => {
    const outcome = await shareOrder({ orderId: order.id, includesCsv }).unwrap();
    if (outcome !== 'unknown' || order.status !== 'signed') return;
    const isSent = await requestConfirmation({
      title: t('orders.sentQuestion.title'),
      message: t('orders.sentQuestion.message'),
      confirmLabel: t('orders.markSent'),
      cancelLabel: t('orders.sentQuestion.notYet'),
    });
    if (isSent) await markOrderSent(order.id).unwrap();
  });

  if (error && !isFetching) {
    return (
      <EmptyListView
        icon="file-alert-outline"
        tone="error"
        title={t('orders.pdfFailedTitle')}
        message={t(serializeError(error).code === 'storageFull' ? 'errors.storageFull' : 'errors.pdfFailed')}
        action={{ icon: 'refresh', label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  return (
    <>
      {pdfPath ? <PdfViewer mediaPath={pdfPath} /> : <LoadingView message={t('orders.creatingPdf')} />}
      <ShareOptions supplierId={order.supplierId} includesCsv={includesCsv} onChangeCsv={setIncludesCsv} />
      <ActionFooter
        secondary={{ icon: 'printer-outline', label: t('orders.print'), isDisabled: !pdfPath, onPress: printPdf }}
        primary={{ icon: 'share-variant-outline', label: t('common.share'), isDisabled: !pdfPath, onPress: sharePdf }}
      />
    </>
  );
}
