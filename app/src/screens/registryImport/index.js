import { OFFICE_ROLES } from '@tea-grower/domain/roles';
import ImportScreen from './ImportScreen';

export default {
  screens: { ImportGrowers: { component: ImportScreen, who: OFFICE_ROLES } },
};
