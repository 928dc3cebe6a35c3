import Problem from '@tea-grower/domain/Problem';

/** Whatever was thrown, as something a person can be told. A fault of our own is logged too. */
export default (error) => {
  if (error instanceof Problem) return error;
  // eslint-disable-next-line no-console
  console.error(error);
  return new Problem('app_failed');
};
