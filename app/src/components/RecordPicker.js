import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../i18n';
import { searchOver } from '../i18n/names';
import theme from '../themes';
import List from './List';
import Row from './Row';
import SearchBox from './SearchBox';
import Sheet from './Sheet';

/** A sheet to search many named records and pick one. Mount it to open it. `search(text)` replaces its own. */
const RecordPicker = ({
  title,
  records,
  subtitleOf,
  search,
  emptyHint,
  footer,
  onPick,
  onClose,
}) => {
  const t = useT();
  const [query, setQuery] = useState('');
  const find = useMemo(
    () => searchOver(records, (record) => [record.name, subtitleOf?.(record)]),
    [records, subtitleOf],
  );
  const noneHint = emptyHint ?? t('shared.form.nothingToChoose');
  return (
    <Sheet title={title} onClose={onClose} footer={footer} scroll={false}>
      <View style={styles.search}>
        <SearchBox value={query} onChange={setQuery} />
      </View>
      <List
        records={search && query.trim() ? search(query) : find(query)}
        query={query}
        emptyHint={records.length > 0 ? t('shared.list.noMatch') : noneHint}
        renderRow={(record) => (
          <Row title={record.name} subtitle={subtitleOf?.(record)} onPress={() => onPick(record)} />
        )}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: theme.space.xl, paddingBottom: theme.space.sm },
});

export default RecordPicker;
