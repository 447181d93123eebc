import type { rounds as english } from '../en/rounds';

export const rounds: typeof english = {
  rounds: {
    empty: {
      title: 'Ancora nessun giro',
      message: 'Un giro elenca i clienti da visitare in un giorno, in ordine di orario e sulla mappa.',
    },
  },
  errors: {},
};
