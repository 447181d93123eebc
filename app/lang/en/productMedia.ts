export const productMedia = {
  errors: {},
};
