export default {
  collection: 'truck-outline',
  subsidy: 'hand-coin-outline',
  service: 'toolbox-outline',
};
