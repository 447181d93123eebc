export const settings = {
  settings: {
    agent: {
      title: 'Your details',
      caption: 'Shown on your orders',
      add: 'Add your name',
      name: 'Agent name',
      details: 'Details',
      detailsHint: 'Phone, e-mail, address or VAT number, one per line.',
    },
    defaultVat: 'Default VAT',
    defaultVatHint: 'Used for new products that have no rate of their own.',
    currency: 'Currency',
    currencyHint: 'Prices aren’t converted, and existing orders keep their currency.',
  },
  errors: {},
};
