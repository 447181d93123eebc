import * as yup from 'yup';
import {
  createEmailSchema,
  createOptionalTextSchema,
  createPercentSchema,
  createRequiredTextSchema,
} from './validation';

export const supplierSchema = yup.object({
  name: createRequiredTextSchema(),
  address: createOptionalTextSchema(),
  vatNumber: createOptionalTextSchema(),
  email: createEmailSchema(),
  phone: createOptionalTextSchema(),
  commissionPercent: createPercentSchema().nullable().default(null),
});

export type SupplierInput = yup.InferType<typeof supplierSchema>;

export interface Supplier extends SupplierInput {
  id: string;
  logoPath: string | null;
  productCount: number;
}
