import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../i18n';
import { searchOver } from '../i18n/names';
import theme from '../themes';
import List from './List';
import Row from './Row';
import SearchBox from './SearchBox';
import Sheet from './Sheet';

export const nameOf = (record) => record.name;

/** A sheet to search many records and pick one. Mount it to open it. `search(text)` replaces its own. */
const RecordPicker = ({
  title,
  records,
  titleOf = nameOf,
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
    () => searchOver(records, (record) => [titleOf(record), subtitleOf?.(record)]),
    [records, titleOf, subtitleOf],
  );
  const noneHint = emptyHint ?? t('shared.form.nothingToChoose');
  return (
    <Sheet title={title} onClose={onClose} footer={footer} scroll={false}>
      <View style={styles.search}>
        <SearchBox value={query} onChange={setQuery} />
      </View>
      <List
        records={search && query.trim() ? search(query) : find(query)}
        emptyHint={records.length > 0 ? t('shared.list.noMatch') : noneHint}
        renderRow={(record) => (
          <Row
            title={titleOf(record)}
            subtitle={subtitleOf?.(record)}
            onPress={() => onPick(record)}
          />
        )}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: theme.space.xl, paddingBottom: theme.space.sm },
});

export default RecordPicker;
