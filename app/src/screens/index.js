// Every area's declarations. docs/interface.md says what one holds.
export { default as accounts } from './accounts';
export { default as bags } from './bags';
export { default as centers } from './centers';
export { default as entry } from './entry';
export { default as guide } from './guide';
export { default as home } from './home';
export { default as inspections } from './inspections';
export { default as lands } from './lands';
export { default as leafBook } from './leafBook';
export { default as messages } from './messages';
export { default as money } from './money';
export { default as registry } from './registry';
export { default as registryImport } from './registryImport';
export { default as sync } from './sync';
export { default as weather } from './weather';
export { default as weighing } from './weighing';
