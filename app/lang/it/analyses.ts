import type { analyses as english } from '../en/analyses';

export const analyses: typeof english = {
  analyses: {
    empty: {
      title: 'Ancora niente da analizzare',
      message: 'Quando avrai dei clienti, qui scoprirai chi non ordina o non ti sente da tempo.',
    },
  },
  errors: {},
};
