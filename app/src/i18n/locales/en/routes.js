export default {
  title: 'Route planner',
  today: 'Today’s route',
  center: 'Centre',
  views: {
    stops: 'Stops',
    map: 'Map',
  },
  noCenter: 'A route starts from a centre, and you have none yet.',
  noStops: 'Nobody has asked for a collection on this day. Add a stop.',
  addStop: 'Add stop',
  removeStop: 'Remove this stop',
  changeStop: 'Move or remove %{name}',
  moves: {
    first: 'Move to the start',
    earlier: 'Move up',
    later: 'Move down',
    last: 'Move to the end',
  },
  orderByDistance: 'Order by distance',
  steps: {
    unsaved: 'Save this route',
    planned: 'Start route',
    running: 'Finish route',
    done: 'Reopen route',
  },
  expected: 'About %{kg}',
  weighed: 'Weighed',
  progress: {
    one: '%{done} of %{count} stop weighed',
    other: '%{done} of %{count} stops weighed',
  },
  unlocated: {
    one: '%{count} stop has no position, and is not on the map.',
    other: '%{count} stops have no position, and are not on the map.',
  },
};
