import type { sales as english } from '../en/sales';

export const sales: typeof english = {
  sales: {
    title: 'Riepilogo vendite',
    subtitle: 'Ordini firmati e inviati',
    subtotal: 'Vendite, IVA esclusa',
    total: 'IVA inclusa',
    commission: 'Provvigioni',
    commissionAmount: '{{amount}} di provvigioni',
    commissionRate: 'Provvigione %',
    orderCount_one: '{{count, number}} ordine',
    orderCount_other: '{{count, number}} ordini',
    byMonth: 'Per mese',
    bySupplier: 'Per fornitore',
    topCustomers: 'Migliori clienti',
    topProducts: 'Prodotti più venduti',
    export: 'Esporta in CSV',
    fileName: 'Vendite da {{startDate}} a {{endDate}}',
    empty: {
      title: 'Nessuna vendita nel periodo',
      message: 'Gli ordini contano qui quando sono firmati. Prova un altro periodo o fornitore.',
    },
  },
  errors: {},
};
