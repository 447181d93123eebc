import type { catalog as english } from '../en/catalog';

export const catalog: typeof english = {
  catalog: {
    searchPlaceholder: 'Nome o codice',
    showList: 'Mostra come elenco',
    showGrid: 'Mostra come griglia di immagini',
    empty: {
      title: 'Ancora nessun catalogo',
      message: 'Aggiungi un’azienda che rappresenti, poi importa il suo listino o inserisci i prodotti uno a uno.',
    },
    noProducts: {
      title: 'Ancora nessun prodotto',
      message: 'Il catalogo di questo fornitore è vuoto.',
      action: 'Aggiungi un prodotto',
    },
  },
  products: {
    new: 'Nuovo prodotto',
    edit: 'Modifica prodotto',
    code: 'Codice',
    category: 'Categoria',
    unitPrice: 'Prezzo unitario',
    unit: 'Unità',
    unitPlaceholder: 'bottiglia, kg, cartone…',
    packSize: 'Pezzi per confezione',
  },
  errors: {
    duplicateProductCode: 'Un altro prodotto di questo fornitore ha questo codice.',
    archivedProductCode: 'Questo codice appartiene a un prodotto eliminato, presente in ordini passati.',
  },
};
