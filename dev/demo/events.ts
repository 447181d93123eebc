import type { Customer } from '@/domain/customer';
import type { Dependencies } from '@/services/dependencies';

export async function insertDemoEvents(_dependencies: Dependencies, _customers: Customer[]): Promise<void> {}
