export { default as calendar } from './calendar';
export { default as common } from './common';
export { default as districts } from './districts';
export { default as entry } from './entry';
export { default as guide } from './guide';
export { default as home } from './home';
export { default as shared } from './shared';
export { default as sync } from './sync';
