export const analyses = {
  analyses: {
    empty: {
      title: 'Nothing to analyse yet',
      message: 'Once you have customers, find out here who hasn’t ordered or heard from you in a while.',
    },
  },
  errors: {},
};
