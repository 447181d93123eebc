import type { Customer } from '@/domain/customer';
import type { Dependencies } from '@/services/dependencies';

export async function insertDemoRounds(_dependencies: Dependencies, _customers: Customer[]): Promise<void> {}
