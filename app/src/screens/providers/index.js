import AverageRating from './AverageRating';
import BusinessScreen from './BusinessScreen';
import FirstService from './FirstService';
import ProvidersScreen from './ProvidersScreen';
import RateScreen from './RateScreen';
import RatingsScreen from './RatingsScreen';
import ServiceScreen from './ServiceScreen';
import ServicesScreen from './ServicesScreen';

const who = ['provider'];

export default {
  screens: {
    Providers: { component: ProvidersScreen, who: ['grower'] },
    Rate: { component: RateScreen, who: ['grower'] },
    Services: { component: ServicesScreen, who },
    Service: {
      component: ServiceScreen,
      who,
      tour: ({ services }) => [{}, { id: services[0].id }],
    },
    Business: { component: BusinessScreen, who },
    Ratings: { component: RatingsScreen, who },
  },
  tiles: [
    { screen: 'Providers', label: 'providers.services', icon: 'toolbox', order: 70 },
    { screen: 'Services', label: 'providers.servicesAndAreas', icon: 'toolbox', order: 20 },
    { screen: 'Business', label: 'providers.business', icon: 'store', order: 30 },
    { screen: 'Ratings', label: 'providers.ratings', icon: 'star', order: 40 },
  ],
  sections: [
    { slot: 'band', component: AverageRating, who },
    { slot: 'body', component: FirstService, who, order: 10 },
  ],
  corrects: {
    services: ({ id }) => ['Service', { id }],
    businesses: () => ['Business'],
    ratings: ({ id }) => ['Rate', { id }],
  },
};
