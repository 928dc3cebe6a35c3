import { ROLES } from '@tea-grower/domain/roles';
import HomeScreen from './HomeScreen';

export default {
  screens: {
    Home: { component: HomeScreen, who: ROLES },
  },
};
