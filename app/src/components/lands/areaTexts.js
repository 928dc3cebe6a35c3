import { inAcres } from '@tea-grower/domain/boundary';

/** An area in `hectares`, and in `acres`, roods and perches. */
export default (t, areaHa) => ({
  hectares: t('lands.hectares', { value: t.number(areaHa, 2, 4) }),
  acres: t('lands.acres', inAcres(areaHa)),
});
