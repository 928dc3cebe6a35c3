export const TAB_ICONS = {
  Home: 'home-variant',
  LeafBook: 'book-open-variant',
  Requests: 'clipboard-text-clock',
  Growers: 'account-group',
  DaySheet: 'clipboard-list',
  Approvals: 'account-check',
  Messages: 'message-text',
  Services: 'toolbox',
};

const BUYER_TABS = ['Home', 'Growers', 'DaySheet'];

/** Each role's bottom tabs, by screen name. */
export default {
  grower: ['Home', 'LeafBook', 'Requests'],
  collector: BUYER_TABS,
  dealer: BUYER_TABS,
  factory: BUYER_TABS,
  inspector: ['Home', 'Approvals', 'Messages'],
  provider: ['Home', 'Services', 'Messages'],
};
