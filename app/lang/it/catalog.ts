import type { catalog as english } from '../en/catalog';

export const catalog: typeof english = {
  catalog: {
    searchPlaceholder: 'Nome o codice',
    showList: 'Mostra come elenco',
    showGrid: 'Mostra come griglia di immagini',
    import: 'Importa',
    importPriceList: 'Listino prezzi',
    importMedia: 'Foto e schede',
    empty: {
      title: 'Ancora nessun catalogo',
      message: 'Aggiungi un’azienda che rappresenti, poi importa il suo listino o inserisci i prodotti uno a uno.',
    },
    noProducts: {
      title: 'Ancora nessun prodotto',
      message: 'Importa il listino del fornitore da un file CSV o Excel, oppure inserisci i prodotti uno a uno.',
      importAction: 'Importa un listino',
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
    unitPlaceholder: 'bottiglia, kg…',
    packSize: 'Pezzi per confezione',
    title: 'Prodotto',
    priceTerms: 'più IVA {{vat}}',
    priceTermsWithUnit: 'per {{unit}}, più IVA {{vat}}',
    delete: 'Elimina prodotto',
    deleteTitle: 'Eliminare {{name}}?',
    deleteMessage: 'Vengono eliminate anche le foto e la scheda tecnica. Non si può annullare.',
    archiveMessage: 'Esce dal catalogo, ma resta nei tuoi ordini e nelle analisi.',
    archived: 'Questo prodotto non è più in catalogo.',
    draftRestored: 'Ciò che avevi scritto è stato recuperato. Aggiungi di nuovo le foto o la scheda non salvate.',
    restore: 'Ripristina',
  },
  errors: {
    duplicateProductCode: 'Un altro prodotto di questo fornitore ha questo codice.',
    archivedProductCode: 'Questo codice appartiene a un prodotto eliminato, presente in ordini passati.',
  },
};
