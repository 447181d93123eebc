import type { productMedia as english } from '../en/productMedia';

export const productMedia: typeof english = {
  errors: {},
};
