export const backup = {
  errors: {},
};
