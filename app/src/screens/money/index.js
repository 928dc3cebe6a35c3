import { BUYER_ROLES, OFFICE_ROLES } from '@tea-grower/domain/roles';
import BudgetScreen from './BudgetScreen';
import BudgetsScreen from './BudgetsScreen';
import ExpenseScreen from './ExpenseScreen';
import ExpensesScreen from './ExpensesScreen';
import GrowerLedgerScreen from './GrowerLedgerScreen';
import IncomeEntryScreen from './IncomeEntryScreen';
import IncomeScreen from './IncomeScreen';
import LedgerScreen from './LedgerScreen';
import PaidRunsScreen from './PaidRunsScreen';
import PaidRunTotalScreen from './PaidRunTotalScreen';
import PayoutRunScreen from './PayoutRunScreen';
import PayoutsScreen from './PayoutsScreen';
import PriceScreen from './PriceScreen';
import PricesScreen from './PricesScreen';
import ReportsScreen from './ReportsScreen';
import RestoreNotice from './RestoreNotice';

const grower = ['grower'];
const isAdmin = (account) => account.isAdmin;

export default {
  screens: {
    Expenses: { component: ExpensesScreen, who: grower },
    Expense: {
      component: ExpenseScreen,
      who: grower,
      tour: ({ expenses }) => [{}, { id: expenses[0].id }],
    },
    Income: { component: IncomeScreen, who: grower, tour: () => [{}, { tab: 'other' }] },
    IncomeEntry: { component: IncomeEntryScreen, who: grower },
    Reports: { component: ReportsScreen, who: grower },
    Prices: { component: PricesScreen, who: BUYER_ROLES },
    Price: {
      component: PriceScreen,
      who: ['factory'],
      tour: ({ prices }) => [{}, { id: prices.find(({ locked }) => locked).id }],
    },
    Budgets: { component: BudgetsScreen, who: ['dealer'] },
    Budget: { component: BudgetScreen, who: ['dealer'] },
    Ledger: { component: LedgerScreen, who: OFFICE_ROLES },
    GrowerLedger: {
      component: GrowerLedgerScreen,
      who: OFFICE_ROLES,
      tour: ({ payouts: [{ growerId, month }] }) => ({ growerId, month }),
    },
    Payouts: { component: PayoutsScreen, who: OFFICE_ROLES },
    PayoutRun: {
      component: PayoutRunScreen,
      who: OFFICE_ROLES,
      tour: ({ payouts: [{ month, run }] }) => ({ month, run }),
    },
    PaidRuns: { component: PaidRunsScreen, who: isAdmin },
    PaidRunTotal: { component: PaidRunTotalScreen, who: isAdmin },
  },
  tiles: [
    { screen: 'Expenses', label: 'money.expenses', icon: 'cash-minus', order: 20 },
    { screen: 'Income', label: 'money.income', icon: 'cash-plus', order: 21 },
    { screen: 'Reports', label: 'money.reports', icon: 'chart-bar', order: 22 },
    { screen: 'Prices', label: 'money.prices', icon: 'tag-outline', order: 60 },
    { screen: 'Ledger', label: 'money.ledger', icon: 'notebook-outline', order: 61 },
    { screen: 'Payouts', label: 'money.payouts', icon: 'cash-multiple', order: 62 },
    { screen: 'Budgets', label: 'money.budgets', icon: 'wallet-outline', order: 63 },
  ],
  sections: [{ slot: 'body', who: isAdmin, order: 1, component: RestoreNotice }],
  corrects: {
    expenses: ({ id }) => ['Expense', { id }],
    income: ({ id }) => ['IncomeEntry', { id }],
    prices: ({ id }) => ['Price', { id }],
    budgets: ({ id }) => ['Budget', { id }],
  },
};
