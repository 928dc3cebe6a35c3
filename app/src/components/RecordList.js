import { useMemo, useState } from 'react';
import { useT } from '../i18n';
import { searchOver } from '../i18n/names';
import Filters from './Filters';
import List from './List';
import Screen from './Screen';
import SearchBox from './SearchBox';

const passes = (record, { name, valueOf = (item) => item[name] }, chosen) =>
  (chosen[name] ?? null) === null || valueOf(record) === chosen[name];

/**
 * A whole list screen. It keeps the order of `records`, and takes:
 *   renderRow  (record) => a Row
 *   sections   { keyOf(record), titleOf(key), totalOf(records, key), detailOf(records, key) }
 *   search     { label, textsOf(record) }
 *   filters    [{ name, label, options, valueOf(record) }], where valueOf defaults to that field
 *   add        { label, onPress, icon }, the floating button
 *   rowHeight  roughly, if rows are tall, so that a browser draws no more than fit
 *   header     what scrolls above the rows; `toolbar` stays on the band
 */
const RecordList = ({ title, actions, toolbar, footer, wide, search, filters, ...list }) => {
  const t = useT();
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState({});
  const { records, emptyHint } = list;
  const textsOf = search?.textsOf;
  const find = useMemo(() => searchOver(records, textsOf), [records, textsOf]);
  const found = useMemo(() => find(query), [find, query]);
  const shown = filters
    ? found.filter((record) => filters.every((filter) => passes(record, filter, chosen)))
    : found;
  return (
    <Screen
      blue
      scroll={false}
      title={title}
      wide={wide}
      footer={footer}
      actions={
        <>
          {filters && <Filters filters={filters} chosen={chosen} onChange={setChosen} />}
          {actions}
        </>
      }
      toolbar={
        (search || toolbar) && (
          <>
            {toolbar}
            {search && <SearchBox label={search.label} value={query} onChange={setQuery} />}
          </>
        )
      }
    >
      <List
        {...list}
        records={shown}
        query={query}
        emptyHint={records.length > 0 ? t('shared.list.noMatch') : emptyHint}
      />
    </Screen>
  );
};

export default RecordList;
