import { useDeclared } from './declared';

/** Draws the sections that the areas declare for a named place. */
const Slot = ({ name }) =>
  useDeclared()
    .sections.filter(({ slot }) => slot === name)
    .map(({ key, component: Section }) => <Section key={key} />);

export default Slot;
