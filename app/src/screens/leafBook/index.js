import { monthOfEntry } from '@tea-grower/domain/leafBook';
import { BUYER_ROLES } from '@tea-grower/domain/roles';
import AnswerScreen from './AnswerScreen';
import AskScreen from './AskScreen';
import EntryScreen from './EntryScreen';
import LeafBookScreen from './LeafBookScreen';
import MonthFigure from './MonthFigure';
import QueriesNotice from './QueriesNotice';
import QueriesScreen from './QueriesScreen';
import { weighingOf } from './queryLinks';
import StatementScreen from './StatementScreen';

const GROWER = ['grower'];

export default {
  screens: {
    LeafBook: { component: LeafBookScreen, who: GROWER },
    LeafEntry: {
      component: EntryScreen,
      who: GROWER,
      tour: ({ leafEntries }) => [{}, { id: leafEntries.find((e) => e.source === 'self').id }],
    },
    LeafStatement: {
      component: StatementScreen,
      who: GROWER,
      tour: ({ leafEntries }) => [{}, { month: monthOfEntry(leafEntries[0]) }],
    },
    WeighingQueries: { component: QueriesScreen, who: [...GROWER, ...BUYER_ROLES] },
    AskQuery: {
      component: AskScreen,
      who: GROWER,
      tour: ({ weighingQueries }) => weighingOf(weighingQueries[0]),
    },
    AnswerQuery: {
      component: AnswerScreen,
      who: BUYER_ROLES,
      tour: ({ weighingQueries }) => weighingQueries.map(({ id }) => ({ id })),
    },
  },
  tiles: [
    { screen: 'LeafBook', label: 'leafBook.title', icon: 'book-open-variant', order: 10 },
    {
      screen: 'WeighingQueries',
      label: 'leafBook.queries.title',
      icon: 'comment-question-outline',
      who: BUYER_ROLES,
      order: 70,
    },
  ],
  sections: [
    { slot: 'band', component: MonthFigure, who: GROWER, order: 10 },
    { slot: 'body', component: QueriesNotice, who: BUYER_ROLES, order: 60 },
  ],
  corrects: { leafEntries: ({ id }) => ['LeafEntry', { id }] },
};
