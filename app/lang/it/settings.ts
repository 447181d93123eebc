import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  settings: {
    agent: {
      title: 'I tuoi dati',
      caption: 'Compare sui tuoi ordini',
      add: 'Aggiungi il tuo nome',
      name: 'Nome dell’agente',
      details: 'Recapiti',
      detailsHint: 'Telefono, e-mail, indirizzo o partita IVA, uno per riga.',
    },
    defaultVat: 'IVA predefinita',
    defaultVatHint: 'Si usa per i nuovi prodotti senza un’aliquota propria.',
    currency: 'Valuta',
    currencyHint: 'I prezzi non vengono convertiti e gli ordini esistenti mantengono la loro valuta.',
    eventKinds: 'Tipi di evento',
    country: 'Paese',
    countryHint: 'Le località dei tuoi clienti vengono cercate in questo paese.',
    searchCountries: 'Cerca un paese',
    appearance: 'Aspetto',
    appearances: { system: 'Sistema', light: 'Chiaro', dark: 'Scuro' },
    language: 'Lingua',
    languages: { system: 'Sistema', en: 'English', it: 'Italiano' },
    privacyNote: 'I tuoi dati restano su questo telefono.',
    storage: {
      title: 'Spazio occupato',
      used: 'Usato da Orderfolio',
      free: 'Libero sul telefono',
      database: 'Archivio dati',
      media: 'Media e PDF',
      fileCount: 'Numero di file',
      hint: 'I video occupano più spazio di tutto. Eliminando un evento o una foto elimini anche i suoi file.',
    },
    about: {
      title: 'Informazioni',
      version: 'Versione {{version}}',
      privacy: 'Privacy',
      statement: {
        device: {
          title: 'I tuoi dati restano su questo telefono',
          text: 'Orderfolio non ha account, server, pubblicità né statistiche d’uso. I dati escono dal telefono solo quando li condividi, li stampi o li esporti. Il backup di sistema di un iPhone può includerli, quello di Android no.',
        },
        permissions: {
          title: 'Permessi solo quando servono',
          text: 'Fotocamera, microfono, posizione e notifiche vengono richiesti al primo utilizzo. La tua posizione viene memorizzata solo se la salvi come segnaposto di un cliente.',
        },
        maps: {
          title: 'Le mappe sono di Google',
          text: 'Il componente delle mappe invia a Google l’area mostrata, il tuo indirizzo IP, identificativi del dispositivo e di utilizzo, e dati su arresti anomali, prestazioni e interazioni. Naviga passa alla tua app di mappe il nome e la posizione o l’indirizzo del cliente.',
        },
      },
      credits: 'Riconoscimenti',
      townData: 'Dati delle località di GeoNames',
      townDataCredit:
        'geonames.org, con licenza CC BY 4.0 (creativecommons.org/licenses/by/4.0). Ridotti a nomi e coordinate.',
      licenses: 'Licenze open source',
    },
  },
  errors: {},
};
