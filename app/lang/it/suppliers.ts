import type { suppliers as english } from '../en/suppliers';

export const suppliers: typeof english = {
  suppliers: {
    title: 'Fornitori',
    supplier: 'Fornitore',
    new: 'Nuovo fornitore',
    edit: 'Modifica fornitore',
    choose: 'Scegli un fornitore',
    productCount_one: '{{count, number}} prodotto',
    productCount_other: '{{count, number}} prodotti',
    addLogo: 'Aggiungi un logo',
    changeLogo: 'Cambia il logo',
    removeLogo: 'Rimuovi il logo',
    logoHint: 'Compare in testa agli ordini di questo fornitore.',
    commission: 'La tua provvigione',
    commissionHint: 'Sull’imponibile degli ordini firmati da ora in poi. I clienti non la vedono mai.',
    delete: 'Elimina fornitore',
    deleteTitle: 'Eliminare {{name}}?',
    deleteMessage_zero: 'L’operazione non si può annullare.',
    deleteMessage_one: 'Viene eliminato anche il suo prodotto, con immagini e scheda tecnica.',
    deleteMessage_other: 'Vengono eliminati anche i suoi {{count, number}} prodotti, con immagini e schede tecniche.',
    empty: {
      title: 'Ancora nessun fornitore',
      message: 'Aggiungi le aziende che rappresenti. Ognuna ha il suo catalogo e la sua numerazione degli ordini.',
      action: 'Aggiungi il primo fornitore',
    },
  },
  errors: {
    supplierHasOrders: 'Questo fornitore ha degli ordini, quindi non si può eliminare.',
  },
};
