import LandFormScreen from './LandFormScreen';
import LandScreen from './LandScreen';
import LandsScreen from './LandsScreen';

const who = ['grower'];

export default {
  screens: {
    Lands: { component: LandsScreen, who },
    Land: { component: LandScreen, who, tour: ({ lands }) => lands.map(({ id }) => ({ id })) },
    LandForm: { component: LandFormScreen, who, tour: ({ lands }) => [{}, { id: lands[0].id }] },
  },
  tiles: [{ screen: 'Lands', label: 'lands.lands', icon: 'map-outline', order: 50 }],
  corrects: { lands: ({ id }) => ['LandForm', { id }] },
};
