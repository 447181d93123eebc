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
    eventKinds: 'Event kinds',
    country: 'Country',
    countryHint: 'Your customers’ towns are looked up in this country.',
    searchCountries: 'Search countries',
    appearance: 'Appearance',
    appearances: { system: 'System', light: 'Light', dark: 'Dark' },
    language: 'Language',
    languages: { system: 'System', en: 'English', it: 'Italiano' },
    privacyNote: 'Your data stays on this phone.',
    storage: {
      title: 'Storage used',
      used: 'Used by Orderfolio',
      free: 'Free on this phone',
      database: 'Records',
      media: 'Media and PDFs',
      fileCount: 'Number of files',
      hint: 'Videos take the most space. Deleting an event or a photo deletes its files too.',
    },
    about: {
      title: 'About',
      version: 'Version {{version}}',
      privacy: 'Privacy',
      statement: {
        device: {
          title: 'Your data stays on this phone',
          text: 'Orderfolio has no account, no server, no ads and no analytics. Data leaves the phone only when you share, print or export it. An iPhone’s own backup can include it; Android’s doesn’t.',
        },
        permissions: {
          title: 'Permissions only when needed',
          text: 'The camera, microphone, position and notifications are requested when you first use them. Your position is stored only if you save it as a customer’s pin.',
        },
        maps: {
          title: 'Maps come from Google',
          text: 'Google’s map component sends Google the area shown, your IP address, device and usage identifiers, and crash, performance and interaction data. Navigate passes the customer’s name and position or address to your maps app.',
        },
      },
      credits: 'Credits',
      townData: 'Town data from GeoNames',
      townDataCredit:
        'geonames.org, under CC BY 4.0 (creativecommons.org/licenses/by/4.0). Reduced to names and coordinates.',
      licenses: 'Open-source licences',
    },
  },
  errors: {},
};
