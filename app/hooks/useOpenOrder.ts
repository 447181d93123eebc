import { useNavigation } from '@react-navigation/native';
import type { Order } from '@/domain/order';

/** Returns a function that opens a draft in the editor, and any other order read-only. */
export function useOpenOrder(): (order: Pick<Order, 'id' | 'status'>) => void {
  const navigation = useNavigation();
  return ({ id, status }) => navigation.navigate(status === 'draft' ? 'OrderEditor' : 'OrderDetail', { orderId: id });
}
