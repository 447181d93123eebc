import type { customers as english } from '../en/customers';

export const customers: typeof english = {
  customers: {
    new: 'Nuovo cliente',
    edit: 'Modifica cliente',
    choose: 'Scegli un cliente',
    searchPlaceholder: 'Nome, città o referente',
    businessName: 'Ragione sociale',
    contactName: 'Referente',
    postalCode: 'CAP',
    city: 'Città',
    empty: {
      title: 'Ancora nessun cliente',
      message: 'Aggiungi le attività che visiti per raccogliere gli ordini e annotare ogni contatto.',
      action: 'Aggiungi il primo cliente',
    },
  },
  errors: {},
};
