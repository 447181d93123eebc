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
  location: {
    noMap: 'La mappa non è disponibile in questa versione dell’app.',
    noMapsApp: 'Su questo dispositivo non c’è un’app di mappe per le indicazioni.',
    noDestination: 'Aggiungi un indirizzo o un segnaposto per avere le indicazioni.',
    useMyPosition: 'Usa la mia posizione',
  },
  errors: {
    positionUnavailable: 'Impossibile trovare la tua posizione. Controlla che la localizzazione sia attiva e riprova.',
  },
};
