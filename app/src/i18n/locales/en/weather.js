export default {
  weather: 'Weather',
  noLand: 'Add a land to see its forecast.',
  asOf: 'Forecast from %{time}',
  kept: 'This is the last forecast kept on this phone.',
  sample: 'This is a sample, not a real forecast.',
  rain: 'Rain %{value}\u00A0mm',
  wind: 'Wind %{value}\u00A0km/h',
  high: '%{value}°C',
  low: 'Low %{value}°C',
  credit: 'Weather data: %{source}',
};
