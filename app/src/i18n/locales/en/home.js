export default {
  online: 'Online',
  offline: 'Offline',
  profile: 'Profile',
  tabs: {
    Home: 'Home',
    LeafBook: 'Leaf book',
    Requests: 'Requests',
    Growers: 'Growers',
    DaySheet: 'Day sheet',
    Approvals: 'Approvals',
    Messages: 'Messages',
    Services: 'Services',
  },
};
