import DISTRICTS from '@tea-grower/domain/districts';

export default Object.fromEntries(DISTRICTS.map((name) => [name, name]));
