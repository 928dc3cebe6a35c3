import districtNames from '@tea-grower/domain/districtNames';

export default districtNames.ta;
