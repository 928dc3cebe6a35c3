import WeatherScreen from './WeatherScreen';

export default {
  screens: { Weather: { component: WeatherScreen, who: ['grower'] } },
  tiles: [{ screen: 'Weather', label: 'weather.weather', icon: 'weather-partly-rainy', order: 60 }],
};
