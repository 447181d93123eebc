export const rounds = {
  rounds: {
    empty: {
      title: 'No rounds yet',
      message: 'A round lists the customers to visit in a day, in time order and on a map.',
    },
  },
  errors: {},
};
