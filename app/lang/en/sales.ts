export const sales = {
  sales: {
    title: 'Sales summary',
    subtitle: 'Signed and sent orders',
    subtotal: 'Sales, before VAT',
    total: 'With VAT',
    commission: 'Commission',
    commissionAmount: '{{amount}} commission',
    commissionRate: 'Commission %',
    orderCount_one: '{{count, number}} order',
    orderCount_other: '{{count, number}} orders',
    byMonth: 'By month',
    bySupplier: 'By supplier',
    topCustomers: 'Top customers',
    topProducts: 'Top products',
    export: 'Export as CSV',
    fileName: 'Sales {{startDate}} to {{endDate}}',
    empty: {
      title: 'No sales in this period',
      message: 'Orders count here once they are signed. Try another period or supplier.',
    },
  },
  errors: {},
};
