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
  },
  errors: {},
};
